"""Loads the sample catalogs with the commands that staff use."""

from pathlib import Path

from flask import Flask

CATALOG_DIRECTORY = Path(__file__).parent / "data"


def import_catalog(api: Flask, name: str) -> None:
    arguments = [name, "import", str(CATALOG_DIRECTORY / f"{name}.csv")]
    with api.app_context():
        result = api.test_cli_runner().invoke(args=arguments, catch_exceptions=False)
    if result.exit_code != 0:
        raise RuntimeError(f"flask {name} import failed: {result.output}")


def import_catalogs(api: Flask) -> None:
    for path in sorted(CATALOG_DIRECTORY.glob("*.csv")):
        import_catalog(api, path.stem)
