import ast
from pathlib import Path

import pytest

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "lullwing"

# A module imports only from its own row and the rows below it.
LAYERS = [
    {"__main__", "wsgi", "worker", "production", "cli", "commands", "app", "migrations"},
    {"api", "tasks"},
    {"services"},
    {"models"},
    {"weather", "adapters"},
    {"context", "interfaces", "reference"},
    {"__init__", "settings", "serialization"},
    {"domain"},
]
LAYER_INDEX_BY_NAME = {name: index for index, names in enumerate(LAYERS) for name in names}
IO_PACKAGES = {"flask", "sqlalchemy", "celery", "redis", "boto3", "os", "pathlib", "socket"}


def find_imports(directory):
    """Yield the path of each module under `directory` with each dotted name that it imports."""
    for path in directory.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text())):
            if isinstance(node, ast.Import):
                yield from ((path, alias.name.split(".")) for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                yield from ((path, [*node.module.split("."), alias.name]) for alias in node.names)


def get_layer_index(path):
    return LAYER_INDEX_BY_NAME[path.relative_to(PACKAGE_DIRECTORY).with_suffix("").parts[0]]


def test_imports_point_down_the_layers():
    upward_imports = [
        (path.name, ".".join(parts))
        for path, parts in find_imports(PACKAGE_DIRECTORY)
        if parts[0] == "lullwing" and LAYER_INDEX_BY_NAME[parts[1]] < get_layer_index(path)
    ]

    assert upward_imports == []


@pytest.mark.parametrize("package", ["dev", "tests", "benchmarks"])
def test_production_code_does_not_import_tooling(package):
    assert [path for path, parts in find_imports(PACKAGE_DIRECTORY) if parts[0] == package] == []


def test_domain_imports_no_io_package():
    imported_packages = {parts[0] for _, parts in find_imports(PACKAGE_DIRECTORY / "domain")}

    assert imported_packages & IO_PACKAGES == set()
