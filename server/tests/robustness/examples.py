"""Builds a valid request for any operation of openapi.json, with every optional field."""

from itertools import product

from tests.factories import ORIGIN
from tests.robustness.scenario import FEE_MAD, PRICE_MAD
from tests.test_route_access import DOCUMENT

# Where the rules ask for more than the schema does.
VALUES_BY_NAME = {
    "lat": ORIGIN.lat,
    "lng": ORIGIN.lng,
    "open": "09:00",
    "close": "22:00",
    "status": "accepted",
    "expectedDeliveryFeeMad": FEE_MAD,
    "expectedLinePriceMad": PRICE_MAD,
    "cashChangeForMad": 200,
    "cursor": None,
    "capacity": "restaurant",
}
VALUES_BY_FORMAT = {"date": "2027-01-11", "date-time": "2027-01-11T12:00:00Z"}
VALUES_BY_TYPE = {"string": "Tajine", "boolean": True}


def build_value(schema, name, references):
    if "$ref" in schema:
        schema_name = schema["$ref"].rpartition("/")[2]
        return build_value(DOCUMENT["components"]["schemas"][schema_name], name, references)
    if "anyOf" in schema:
        return build_value(schema["anyOf"][0], name, references)
    if schema["type"] == "object":
        fields = schema["properties"].items()
        return {key: build_value(field, key, references) for key, field in fields}
    if schema["type"] == "array":
        return [build_value(schema["items"], name, references)]
    if name in VALUES_BY_NAME:
        return VALUES_BY_NAME[name]
    if name in references:
        return references[name]
    if "enum" in schema:
        return next(value for value in schema["enum"] if value != "none")
    if schema["type"] in ("integer", "number"):
        return int(max(schema.get("minimum", 1), 1))
    return VALUES_BY_FORMAT.get(schema.get("format"), VALUES_BY_TYPE[schema["type"]])


def build_request(operation, references):
    """Return the values by location: path, query, header and body."""
    definition = DOCUMENT["paths"][operation.path][operation.method]
    request = {"path": {}, "query": {}, "header": {}}
    for parameter in definition.get("parameters", []):
        name = parameter["name"]
        request[parameter["in"]][name] = build_value(parameter["schema"], name, references)
    if media := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        request["body"] = build_value(media["schema"], "body", references)
    return request


def list_reference_choices(operation, scenario):
    """Return every combination of the stored values that the operation can refer to."""
    first_values = {name: values[0] for name, values in scenario.references.items()}
    request = build_request(operation, first_values)
    names = sorted({get_field_name(path) for path, _ in list_fields(request)} & first_values.keys())
    combinations = product(*(scenario.references[name] for name in names))
    return [first_values | dict(zip(names, values, strict=True)) for values in combinations]


def list_fields(value, path=()):
    """Return the path and the value of each scalar."""
    if not isinstance(value, dict | list):
        return [(path, value)]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [field for key, child in children for field in list_fields(child, (*path, key))]


def get_field_name(path):
    return next(key for key in reversed(path) if isinstance(key, str))


def replace_field(value, path, replacement):
    if not path:
        return replacement
    copy = value.copy()
    copy[path[0]] = replace_field(value[path[0]], path[1:], replacement)
    return copy
