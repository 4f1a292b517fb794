"""The operations of the OpenAPI file, which `npm run lint` keeps equal to the code."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    access: str
    # The parameters and body fields that take the UUID of a stored object.
    id_fields: frozenset[str]

    def __str__(self):
        return f"{self.method} {self.path}"

    def send_request(self, client):
        """Send an empty request. Access is checked before the input is."""
        path = PLACEHOLDER_PATTERN.sub(str(uuid4()), self.path.replace("{kind}", "selfie"))
        return client.request(self.method, path, json={})


def list_id_fields(path_item, definition):
    parameters = path_item.get("parameters", []) + definition.get("parameters", [])
    schemas = {
        parameter["name"]: parameter["schema"] for parameter in parameters if "name" in parameter
    }
    if body := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        schema_name = body["schema"]["$ref"].rpartition("/")[2]
        schemas |= OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"]
        # In a body, the key names a new object.
        schemas.pop("idempotency_key", None)
    return frozenset(name for name, schema in schemas.items() if schema.get("format") == "uuid")


OPERATIONS = [
    Operation(method.upper(), path, definition["x-access"], list_id_fields(path_item, definition))
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters"
]
WEBHOOKS = [operation for operation in OPERATIONS if operation.path.startswith("/webhooks/")]


def list_operations(*access_levels):
    return [operation for operation in OPERATIONS if operation.access in access_levels]
