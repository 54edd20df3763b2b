"""Writing a derived run, one step at a time so that memory use does not grow with the run."""

from collections.abc import Callable
from pathlib import Path

import numpy as np

from lullwing.adapters.file_store import FileStore
from lullwing.weather.model_keys import ModelInputError
from lullwing.weather.model_step import read_model_step
from lullwing.weather.run_discovery import InputRun
from lullwing.weather.run_format import (
    FORMAT_VERSION,
    MANIFEST_NAME,
    CodeArray,
    RunField,
    RunManifest,
)
from lullwing.weather.step_derivation import DerivedStep, derive_step
from lullwing.weather.storm_index import write_storm_index


class RunWriter:
    """Writes the steps of `manifest`, in order, to the empty `output_directory`."""

    def __init__(self, output_directory: Path, manifest: RunManifest) -> None:
        self._directory = output_directory
        self._manifest = manifest
        self._step_index = 0
        self._shape_by_field: dict[RunField, tuple[int, ...]] = {}

    def append_step(self, step: DerivedStep) -> None:
        for field, codes in step.codes_by_field.items():
            self._append_codes(field, codes)
        storm_index_name = self._manifest.storm_index_names[self._step_index]
        write_storm_index(self._directory / storm_index_name, step.storm_cells)
        self._step_index += 1

    def write_manifest(self) -> None:
        (self._directory / MANIFEST_NAME).write_text(self._manifest.model_dump_json())

    def _append_codes(self, field: RunField, codes: CodeArray) -> None:
        if codes.shape != self._shape_by_field.setdefault(field, codes.shape):
            hour = self._manifest.forecast_hours[self._step_index]
            raise ModelInputError(f"the grid of step f{hour:03} differs from the first step's")
        with (self._directory / field.file_name).open("ab") as file:
            if self._step_index == 0:
                shape = (len(self._manifest.forecast_hours), *codes.shape)
                header = {"descr": codes.dtype.str, "fortran_order": False, "shape": shape}
                np.lib.format.write_array_header_1_0(file, header)
            file.write(np.ascontiguousarray(codes).data)


def build_manifest(input_run: InputRun) -> RunManifest:
    return RunManifest(
        format_version=FORMAT_VERSION,
        run_at=input_run.run_at,
        step_interval_hours=input_run.step_interval_hours,
        forecast_hours=[step_file.forecast_hour for step_file in input_run.step_files],
    )


def ingest_run(
    input_store: FileStore,
    input_run: InputRun,
    output_directory: Path,
    report_progress: Callable[[str], None],
) -> None:
    writer = RunWriter(output_directory, build_manifest(input_run))
    for step_number, step_file in enumerate(input_run.step_files, start=1):
        report_progress(f"[{step_number}/{len(input_run.step_files)}] {step_file.key}")
        writer.append_step(derive_step(read_model_step(input_store, step_file)))
    writer.write_manifest()
