import pytest

from dev.seed.catalogs import import_catalog
from tests.support.partners import build_catalog_text, build_partner, import_rows, run_import
from zumrud.catalog_import import MAX_FILE_BYTES
from zumrud.partners.catalog import build_catalog
from zumrud.partners.service import find_active_partner

BRANCH = ("Nizami küç. 84", "Səbail", 40.3742, 49.8412, 480, 1380)
CLEAN_TEXT = build_catalog_text({})
HEADER, ROW = CLEAN_TEXT.splitlines()
OTHER_PARTNER = {"merchant_id": "M-SUNBUL", "name": "Sünbül Market"}


def list_partners():
    return [(item["name"], item["rate_bp"], item["branches"]) for item in build_catalog()["items"]]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT, id="clean"),
        pytest.param("\ufeff" + CLEAN_TEXT.replace("\n", "\r\n"), id="bom_and_crlf"),
        pytest.param(build_catalog_text({}, delimiter="\t"), id="tabs"),
        pytest.param(
            build_catalog_text({"lat": "40,3742", "cashback_pct": "7,00 %"}, delimiter=";"),
            id="semicolons_and_decimal_commas",
        ),
        pytest.param(f"{HEADER.upper().replace('_', ' ')}\n{ROW}", id="header_case"),
        pytest.param(f"Partners 2027\n\n{HEADER}\n,,,,,,,,\n{ROW}\n\n", id="title_and_empty_rows"),
        pytest.param(CLEAN_TEXT.replace(" ", "\u00a0"), id="no_break_spaces"),
        pytest.param(f"{HEADER},comment\n{ROW},renewed", id="extra_column"),
        pytest.param(
            build_catalog_text({"category": " Supermarket", "district": "Sabail"}), id="spelling"
        ),
    ],
)
def test_import_reads_a_spreadsheet_variant(tmp_path, text):
    run_import(tmp_path, text)

    assert list_partners() == [("Bərəkət Market", 700, [BRANCH])]


@pytest.mark.parametrize(
    ("hours", "expected_minutes"),
    [
        ("9.00 – 18.30", (540, 1110)),
        ("10:00-02:00", (600, 120)),
        ("07:30-24:00", (450, 0)),
        ("00:00-24:00", (0, 0)),
        ("24h", (0, 0)),
        ("24/7", (0, 0)),
    ],
)
def test_import_reads_opening_hours(tmp_path, hours, expected_minutes):
    import_rows(tmp_path, {"hours": hours})

    assert build_catalog()["items"][0]["branches"][0][4:] == expected_minutes


@pytest.mark.parametrize(
    ("column", "cell"),
    [
        ("merchant_id", "1.23E+14"),
        ("name", ""),
        ("category", "bakery"),
        ("category", "other"),
        ("cashback_pct", "5"),
        ("cashback_pct", "0.07"),
        ("cashback_pct", "7.125"),
        ("cashback_pct", "51"),
        ("cashback_pct", "NaN"),
        ("district", "Paris"),
        ("lat", "49.8412"),
        ("lng", "east"),
        ("hours", "09:00-24:30"),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(tmp_path, column, cell):
    result = import_rows(tmp_path, OTHER_PARTNER, {column: cell})

    assert f"Row 3, column {column} ({cell!r})" in result.output


def test_one_invalid_row_imports_nothing(tmp_path):
    result = import_rows(tmp_path, OTHER_PARTNER, {"district": "Paris"})

    assert (result.exit_code, list_partners()) == (1, [])


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "The header lacks the columns"),
        (HEADER, "The file has no data rows."),
        (CLEAN_TEXT.replace("district", "area"), "The header lacks the columns district."),
        (build_catalog_text({"lat": "40,3742"}), "Row 2: more cells than the header's 9 columns."),
        (build_catalog_text({}, {}), "Repeats row 2."),
        (
            build_catalog_text({}, {"address": "Sülh küç. 1", "cashback_pct": "8"}),
            "Row 3, column cashback_pct ('8'): row 2 has '7'",
        ),
        ("x" * (MAX_FILE_BYTES + 1), "The file is larger than"),
    ],
    ids=[
        "empty",
        "no_rows",
        "no_column",
        "split_cell",
        "repeated_branch",
        "two_rates",
        "too_large",
    ],
)
def test_invalid_file_is_reported_with_its_cause(tmp_path, text, expected_message):
    assert expected_message in run_import(tmp_path, text).output


def test_file_in_another_encoding_is_refused_with_the_fix(tmp_path):
    assert 'Save it as "CSV UTF-8"' in run_import(tmp_path, CLEAN_TEXT, encoding="utf-16").output


def test_repeated_import_changes_nothing(tmp_path):
    import_rows(tmp_path, {})

    assert "0 added, 0 updated, 1 unchanged" in import_rows(tmp_path, {}).output


def test_update_keeps_the_partner_id(tmp_path):
    partner_id = build_partner(tmp_path).id

    assert build_partner(tmp_path, name="Bərəkət").id == partner_id


def test_update_replaces_the_rate_and_the_branches(tmp_path):
    import_rows(tmp_path, {"cashback_pct": "9", "address": "Sülh küç. 1"})

    import_rows(tmp_path, {})

    assert list_partners() == [("Bərəkət Market", 700, [BRANCH])]


def test_partner_missing_from_the_file_stays_by_default(tmp_path):
    import_rows(tmp_path, OTHER_PARTNER)

    import_rows(tmp_path, {})

    assert find_active_partner("M-SUNBUL") is not None


def test_remove_missing_removes_a_partner_missing_from_the_file(tmp_path):
    import_rows(tmp_path, OTHER_PARTNER)

    run_import(tmp_path, CLEAN_TEXT, "--remove-missing")

    assert find_active_partner("M-SUNBUL") is None


def test_removed_partner_returns_when_it_is_listed_again(tmp_path):
    import_rows(tmp_path, OTHER_PARTNER)
    run_import(tmp_path, CLEAN_TEXT, "--remove-missing")

    import_rows(tmp_path, OTHER_PARTNER)

    assert find_active_partner("M-SUNBUL") is not None


def test_sample_catalog_imports(app):
    import_catalog(app, "partners")

    assert len(list_partners()) == 60
