from collections.abc import Sequence
from http import HTTPStatus

import httpx
from pydantic import BaseModel, Field, ValidationError

from app.adapters.protocols import AdapterError
from app.config import ProductionSettings

# The server localizes its error text, so only the status identifies the cause.
_CAUSES_BY_STATUS: dict[int, str] = {
    HTTPStatus.BAD_REQUEST: "a language is not installed, a limit is exceeded or a key is required",
    HTTPStatus.FORBIDDEN: "TRANSLATOR_API_KEY is invalid or the client is banned",
    HTTPStatus.TOO_MANY_REQUESTS: "its rate limit is exceeded",
}


class _TranslateResponse(BaseModel):
    translated_texts: list[str] = Field(alias="translatedText")


class LibreTranslator:
    """A client of the LibreTranslate protocol, which accepts the catalog's language codes as is."""

    def __init__(self, settings: ProductionSettings) -> None:
        api_key = settings.translator_api_key
        self._credentials = {} if api_key is None else {"api_key": api_key.get_secret_value()}
        self._client = httpx.AsyncClient(
            base_url=str(settings.translator_url), timeout=settings.adapter_timeout_seconds
        )

    async def translate_texts(
        self, texts: Sequence[str], source_language: str, target_language: str
    ) -> list[str]:
        body = {"q": texts, "source": source_language, "target": target_language, "format": "text"}
        try:
            response = await self._client.post("/translate", json=body | self._credentials)
        except httpx.HTTPError as error:
            raise AdapterError(f"The request failed with {type(error).__name__}") from error
        if response.status_code != HTTPStatus.OK:
            cause = _CAUSES_BY_STATUS.get(response.status_code, "it failed")
            raise AdapterError(f"The translation server answered {response.status_code}: {cause}")

        try:
            translations = _TranslateResponse.model_validate_json(response.content).translated_texts
        except ValidationError as error:
            raise AdapterError("The response has no translatedText list") from error
        if len(translations) != len(texts):
            raise AdapterError(f"Expected {len(texts)} translations, received {len(translations)}")
        return translations
