"""Reads records from npm packages, and applies the corrections to their names."""

import json
import subprocess
import tomllib
from pathlib import Path
from typing import Any

type Record = dict[str, Any]

CORRECTIONS = tomllib.loads((Path(__file__).parents[1] / "reference_corrections.toml").read_text())


def evaluate_javascript(node_modules: Path, expression: str) -> list[Record]:
    script = f"Promise.resolve({expression}).then(value => console.log(JSON.stringify(value)))"
    output = subprocess.check_output(["node", "-e", script], cwd=node_modules.parent)
    records: list[Record] = json.loads(output)
    return records


def correct_name(name: str) -> str:
    return str(CORRECTIONS["names"].get(name, name)).replace("'", "’")
