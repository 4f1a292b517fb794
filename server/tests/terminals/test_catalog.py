import pytest

from dev.seed.catalogs import import_catalog
from tests.support.builders import build_cardholder
from zumrud.terminals.catalog import list_terminals

HEADER = "id,name,address,district,lat,lng"
FIRST_ROW = "T-1,Sahil metrosu,Bülbül prospekti 15,Səbail,40.371,49.844"
SECOND_ROW = "T-2,Xan bağı,Atatürk prospekti 118,Gəncə,40.676,46.357"


@pytest.fixture
def import_lines(app, tmp_path):
    def run_import(*lines):
        path = tmp_path / "terminals.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return app.test_cli_runner().invoke(args=["terminals", "import", str(path)])

    return run_import


def list_terminal_ids():
    return [terminal.id for terminal in list_terminals()]


def test_imported_terminal_is_served(import_lines):
    import_lines(HEADER, FIRST_ROW)

    assert build_cardholder().client.get("/terminals").json["items"] == [
        {
            "id": "T-1",
            "name": "Sahil metrosu",
            "address": "Bülbül prospekti 15",
            "district": "Səbail",
            "lat": 40.371,
            "lng": 49.844,
        }
    ]


def test_import_replaces_the_catalog(import_lines):
    import_lines(HEADER, FIRST_ROW)

    import_lines(HEADER, SECOND_ROW)

    assert list_terminal_ids() == ["T-2"]


def test_spreadsheet_export_is_read(import_lines):
    import_lines("\ufeffID;Name;Address;District;Lat;Lng", "007;Xan bağı;A 1;GANJA;40,676;46,357")

    [terminal] = list_terminals()
    assert (terminal.id, terminal.district, terminal.lat) == ("007", "Gəncə", 40.676)


@pytest.mark.parametrize(
    ("row", "expected_problem"),
    [
        ("T-3,Kiosk,A 1,Atlantis,40.3,49.8", "Row 3, column district ('Atlantis')"),
        ("T-3,Kiosk,A 1,Səbail,49.8,40.3", "Row 3, column lat ('49.8')"),
        ("T-3,Kiosk,A 1,Səbail,NaN,49.8", "Row 3, column lat ('NaN')"),
        ("T-3,,A 1,Səbail,40.3,49.8", "Row 3, column name ('')"),
        (SECOND_ROW, "Row 3, column id ('T-2'): Repeats row 2."),
    ],
)
def test_bad_row_is_named_and_keeps_the_catalog(import_lines, row, expected_problem):
    import_lines(HEADER, FIRST_ROW)

    result = import_lines(HEADER, SECOND_ROW, row)

    assert expected_problem in result.output
    assert list_terminal_ids() == ["T-1"]


@pytest.mark.parametrize(("next_row", "expected_status"), [(FIRST_ROW, 304), (SECOND_ROW, 200)])
def test_catalog_is_sent_again_only_after_a_change(import_lines, next_row, expected_status):
    client = build_cardholder().client
    import_lines(HEADER, FIRST_ROW)
    etag = client.get("/terminals").headers["ETag"]
    import_lines(HEADER, next_row)

    response = client.request("GET", "/terminals", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


def test_sample_catalog_imports(app):
    import_catalog(app, "terminals")

    assert len(list_terminals()) == 80
