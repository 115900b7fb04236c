"""Converts between the API's camelCase keys and Python's snake_case names."""

from collections.abc import Iterable, Mapping
from functools import lru_cache
from io import BytesIO
from typing import IO, Any

import orjson
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request

from crewmark.common.errors import IncompleteBodyError


@lru_cache(maxsize=1024)
def camelize_name(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def camelize_keys(data: Any) -> Any:
    # The library's `camelize` runs a regular expression per key, which dominates a long list.
    if isinstance(data, dict):
        return {camelize_name(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data


class JsonRenderer(JSONRenderer):
    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        # Unlike the standard library, orjson encodes UUIDs and times without calling Python code.
        return orjson.dumps(camelize_keys(data), self.encoder_class().default, orjson.OPT_UTC_Z)


class JsonParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return underscoreize(super().parse(stream, media_type, parser_context))
        except RecursionError as error:
            raise ParseError("JSON body is nested too deeply") from error


class MultipartParser(CamelCaseMultiPartParser):
    def parse(self, stream: IO[bytes], media_type: str, parser_context: Mapping[str, Any]) -> Any:
        body = stream.read()
        content_length = int(parser_context["request"].META["CONTENT_LENGTH"])
        # Django would parse the part that arrived, and a punch would lose its last fields.
        if len(body) < content_length:
            raise IncompleteBodyError(f"received {len(body)} of content_length={content_length}")
        return super().parse(BytesIO(body), media_type, parser_context)


class JsonOnlyNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`, so that a request for a photo or a CSV file is not refused with 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
