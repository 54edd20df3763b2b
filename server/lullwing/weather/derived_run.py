"""A derived run on the local disk, memory-mapped so that all processes share one copy."""

from pathlib import Path
from zipfile import BadZipFile

import numpy as np
from pydantic import ValidationError

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.path import SamplePoints
from lullwing.interfaces import SourceUnavailableError
from lullwing.weather.interpolation import Stencil, TimeAxis, build_stencil
from lullwing.weather.run_format import (
    FORMAT_VERSION,
    MANIFEST_NAME,
    QUANTIZATION_BY_FIELD,
    CodeArray,
    RunField,
    RunManifest,
)
from lullwing.weather.storm_index import StormIndex, read_storm_index

ARRAY_FILE_ERRORS = (OSError, ValueError, EOFError, BadZipFile)


class DerivedRunError(SourceUnavailableError):
    def __init__(self, directory: Path, reason: str) -> None:
        super().__init__(f"{directory} is not a derived run written by `ingest`: {reason}")


def read_manifest(directory: Path) -> RunManifest:
    try:
        manifest = RunManifest.model_validate_json((directory / MANIFEST_NAME).read_bytes())
    except OSError as error:
        raise DerivedRunError(directory, f"{MANIFEST_NAME}: {error.strerror}") from error
    except ValidationError as error:
        raise DerivedRunError(directory, f"{MANIFEST_NAME} is malformed") from error
    if manifest.format_version != FORMAT_VERSION:
        raise DerivedRunError(
            directory, f"format version is {manifest.format_version}, expected {FORMAT_VERSION}"
        )
    return manifest


class DerivedRun:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self.manifest = read_manifest(directory)
        self.codes_by_field = {field: self._map_field(field) for field in RunField}
        self._time_axis = TimeAxis(self.manifest)
        self._storm_indexes: dict[int, StormIndex] = {}

    def locate_points(
        self, points: SamplePoints, grid_field: RunField = RunField.CLEAR_AIR_EDR
    ) -> Stencil:
        """Return the stencil of `points` for the fields on the same grid as `grid_field`."""
        return build_stencil(self._time_axis, self.codes_by_field[grid_field].shape[1:3], points)

    def interpolate_field(self, field: RunField, stencil: Stencil) -> FloatArray:
        codes = self.codes_by_field[field]
        has_levels = codes.ndim == 4
        blended_codes = (
            stencil.blend_levels(stencil.gather_levels(codes))
            if has_levels
            else stencil.blend_columns(codes.take(stencil.column_indices))
        )
        return QUANTIZATION_BY_FIELD[field].decode(blended_codes)

    def get_nearest_values(self, field: RunField, stencil: Stencil) -> FloatArray:
        """Return the values of the grid box around each sample, whether or not it is covered."""
        codes = self.codes_by_field[field].take(stencil.nearest_column_indices)
        return QUANTIZATION_BY_FIELD[field].decode(codes)

    def get_storm_index(self, step_index: int) -> StormIndex:
        if step_index not in self._storm_indexes:
            name = self.manifest.storm_index_names[step_index]
            try:
                self._storm_indexes[step_index] = read_storm_index(self._directory / name)
            except ARRAY_FILE_ERRORS as error:
                raise DerivedRunError(self._directory, f"{name} is missing or corrupt") from error
        return self._storm_indexes[step_index]

    def _map_field(self, field: RunField) -> CodeArray:
        name = field.file_name
        try:
            codes = np.asarray(np.load(self._directory / name, mmap_mode="r"))
        except ARRAY_FILE_ERRORS as error:
            raise DerivedRunError(self._directory, f"{name} is missing or corrupt") from error
        if len(codes) != len(self.manifest.forecast_hours):
            raise DerivedRunError(self._directory, f"{name} does not match {MANIFEST_NAME}")
        return codes
