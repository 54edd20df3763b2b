import os
from contextlib import redirect_stdout
from io import StringIO

import pytest

from lullwing.cli import main
from tests.support.model_runs import write_synthetic_derived_run, write_synthetic_run


class InterruptedOutput(StringIO):
    def write(self, text):
        raise KeyboardInterrupt


@pytest.fixture(params=["ingest", "forecast"])
def arguments(request, tmp_path):
    if request.param == "ingest":
        write_synthetic_run(tmp_path, forecast_hours=[3])
        return ["ingest", str(tmp_path), str(tmp_path / "derived")]
    write_synthetic_derived_run(tmp_path, forecast_hours=[3])
    times = ["--departure", "2022-11-07T02:00Z", "--arrival", "2022-11-07T03:00Z"]
    return ["forecast", "LHR", "AMS", *times, "--model-run", str(tmp_path)]


def test_closed_pipe_exits_141_without_a_message(arguments, capsys):
    read_descriptor, write_descriptor = os.pipe()
    os.close(read_descriptor)

    with os.fdopen(write_descriptor, "w") as pipe, redirect_stdout(pipe):
        exit_code = main(arguments)

    assert (exit_code, capsys.readouterr().err) == (141, "")


def test_interrupt_exits_130_without_a_message(arguments, capsys):
    with redirect_stdout(InterruptedOutput()):
        exit_code = main(arguments)

    assert (exit_code, capsys.readouterr().err) == (130, "")
