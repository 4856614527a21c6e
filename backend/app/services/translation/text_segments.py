"""Separates prose from URLs, email addresses and emoji.

Translation engines rewrite URLs and drop the text that follows an emoji, so only the prose between
them is sent to the `Translator`.
"""

import re
from collections.abc import Mapping

# Thai, Chinese and Japanese put no space after a URL, and Korean attaches particles to it.
_UNSPACED_SCRIPTS = r"\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff\uac00-\ud7af\uff00-\uffef"
_EMOJI = r"\u2139\u2300-\u23ff\u2600-\u27bf\u2b00-\u2bff\U0001f000-\U0001faff"
_EMOJI_MODIFIERS = r"\u200d\ufe0f\U000e0020-\U000e007f"
_URL_REMAINDER = rf"(?:(?<=[/=\#_])\w+|[^\s{_UNSPACED_SCRIPTS}{_EMOJI}])*"

_VERBATIM_PATTERN = re.compile(
    rf"""(
        (?:https?://|www\.(?=\w)){_URL_REMAINDER}
      | (?<![a-z0-9._+-])(?:
            [a-z0-9._+-]+@[a-z0-9-]+(?:\.[a-z0-9-]+)+                           # email address
          | (?:[a-z0-9-]+\.)+(?:[a-z]+/|(?:com|net|org)(?![a-z])){_URL_REMAINDER} # no scheme
        )
      | [{_EMOJI}][{_EMOJI}{_EMOJI_MODIFIERS}]*
    )""",
    re.IGNORECASE | re.VERBOSE,
)


def extract_prose_segments(text: str) -> list[str]:
    """Return the trimmed segments of `text` that contain a letter, in order."""
    segments = _VERBATIM_PATTERN.split(text)[::2]
    return [segment.strip() for segment in segments if any(map(str.isalpha, segment))]


def replace_prose_segments(text: str, replacements: Mapping[str, str]) -> str:
    """Replace each prose segment of `text`, and keep everything between the segments."""
    parts = _VERBATIM_PATTERN.split(text)
    for index in range(0, len(parts), 2):
        segment = parts[index].strip()
        # An engine can return an empty translation, which must not drop the segment.
        if replacement := replacements.get(segment, "").strip():
            parts[index] = parts[index].replace(segment, replacement)
    return "".join(parts)
