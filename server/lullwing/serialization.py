"""The JSON form of domain dataclasses, shared by the API, the CLI and the database."""

from pydantic import BaseModel, ConfigDict, RootModel
from pydantic.alias_generators import to_camel

# Pydantic applies a model's configuration to the standard dataclasses nested in it.
JSON_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    allow_inf_nan=False,
    use_attribute_docstrings=True,
    protected_namespaces=(),
)


class JsonModel(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = JSON_CONFIG


class JsonValue[Value](RootModel[Value]):
    """Any value in the same JSON form: `JsonValue[Forecast](forecast).model_dump_json()`."""

    model_config = JSON_CONFIG
