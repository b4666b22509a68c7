from typing import Annotated

from fastapi import Depends, Request

from houma.users.models import Language


async def get_request_language(request: Request) -> Language:
    """Return the first supported language of Accept-Language, else French."""
    for language_range in request.headers.get("Accept-Language", "").lower().split(","):
        primary_subtag = language_range.split(";")[0].split("-")[0].strip()
        if primary_subtag in list(Language):
            return Language(primary_subtag)
    return Language.FRENCH


RequestLanguage = Annotated[Language, Depends(get_request_language)]
