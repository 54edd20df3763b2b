"""Runs the commands of docs/deployment.md in a directory outside the checkout."""

import os
import re
import shlex
import signal
import subprocess
import sys
import sysconfig
import venv
from contextlib import contextmanager, suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOYMENT_PAGE = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()


def read_section(heading):
    return DEPLOYMENT_PAGE.partition(f"\n## {heading}\n")[2].partition("\n## ")[0]


def read_python_commands(heading):
    return re.findall(r"^python .+$", read_section(heading), re.MULTILINE)


class Installation:
    """A virtual environment that takes its dependencies from the interpreter of the tests."""

    def __init__(self, directory, variables):
        self.directory = directory
        self.log_path = directory / "stderr.log"
        self._environment = variables | {
            "PATH": f"{directory}/venv/bin",
            "PIP_NO_INDEX": "1",
            # The ecCodes bindings look for their C library under this prefix.
            "CONDA_PREFIX": sys.prefix,
        }
        venv.create(directory / "venv", symlinks=True)
        (package_directory,) = directory.glob("venv/lib/*/site-packages")
        (package_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))

    def install_wheel(self):
        source_link = self.directory / "server"
        source_link.symlink_to(SERVER_DIRECTORY)
        self.run_section("Install")
        source_link.unlink()

    def run_section(self, heading):
        for command in read_python_commands(heading):
            result = self.run_command(command)
            assert result.returncode == 0, result.stderr

    def run_command(self, command):
        options = {"cwd": self.directory, "env": self._environment}
        return subprocess.run(command, shell=True, capture_output=True, text=True, **options)

    @contextmanager
    def run_process(self, command):
        options = {"cwd": self.directory, "env": self._environment, "start_new_session": True}
        with (
            self.log_path.open("a") as log_file,
            subprocess.Popen(shlex.split(command), stderr=log_file, **options) as process,
        ):
            try:
                yield process
            finally:
                with suppress(ProcessLookupError):
                    os.killpg(process.pid, signal.SIGKILL)
