import pytest

from zumrud.billers.service import get_biller, list_billers

HEADER = (
    "id,name,category,mode,description_az,description_ru,description_en,"
    "label_az,label_ru,label_en,pattern,example,active"
)
WATER_ROW = "su,Su,utilities,debt,Su,Вода,Water,Kod,Код,Code,[0-9]{4},0123,yes"
CHARITY_ROW = "fond,Fond,charity,donation,Yardım,Помощь,Aid,,,,,,"


@pytest.fixture
def import_rows(app, tmp_path):
    def run_import(*rows):
        path = tmp_path / "billers.csv"
        path.write_text("\n".join([HEADER, *rows]), encoding="utf-8")
        return app.test_cli_runner().invoke(args=["billers", "import", str(path)])

    return run_import


def list_biller_ids():
    return [biller.id for biller in list_billers()]


def test_billers_are_listed_in_the_files_order(import_rows):
    import_rows(WATER_ROW, CHARITY_ROW)

    assert list_biller_ids() == ["su", "fond"]


def test_label_is_stored_in_each_language(import_rows):
    import_rows(WATER_ROW)

    assert get_biller("su").identifier_label == {"az": "Kod", "ru": "Код", "en": "Code"}


def test_second_import_updates_a_biller(import_rows):
    import_rows(WATER_ROW)

    import_rows(WATER_ROW.replace("su,Su", "su,Azərsu"))

    assert get_biller("su").name == "Azərsu"


def test_omitted_biller_stays(import_rows):
    import_rows(WATER_ROW)

    import_rows(CHARITY_ROW)

    assert "su" in list_biller_ids()


def test_inactive_biller_leaves_the_catalog(import_rows):
    import_rows(WATER_ROW.replace("yes", "No"))

    assert list_biller_ids() == []


def test_category_is_read_in_any_case(import_rows):
    import_rows(WATER_ROW.replace("utilities", "Public Services"))

    assert get_biller("su").category == "public_services"


@pytest.mark.parametrize(
    ("row", "expected_column"),
    [
        (WATER_ROW.replace("utilities", "plumbing"), "category"),
        (WATER_ROW.replace("utilities", "mobile"), "mode"),
        (WATER_ROW.replace("[0-9]{4}", "[0-9"), "pattern"),
        (WATER_ROW.replace("0123", "123"), "example"),
        (WATER_ROW.replace("Код", ""), "label_ru"),
        (CHARITY_ROW, "id"),
    ],
)
def test_invalid_row_is_named_and_nothing_is_imported(import_rows, row, expected_column):
    result = import_rows(CHARITY_ROW, row)

    assert f"Row 3, column {expected_column}" in result.output
    assert list_biller_ids() == []
