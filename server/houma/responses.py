from fastapi import Response

from houma.schemas import ApiModel


def build_json_response(model: ApiModel, status_code: int = 200) -> Response:
    """For the most frequent routes, which declare `response_model`.

    FastAPI validates a returned model again, in a second trip through the thread pool.
    """
    return Response(model.model_dump_json(), status_code, media_type="application/json")
