"""Reads an international phone number as people type or paste it."""

import unicodedata

import phonenumbers

from app.errors import InvalidFieldError
from app.schemas.errors import ErrorCode

# Most countries dial it in place of the plus sign.
INTERNATIONAL_PREFIX = "00"


def normalize_phone(typed_phone: str) -> str:
    """Return `typed_phone` in E.164 format, or refuse it with a 422."""
    # A number pasted from a contact card has direction marks and no-break spaces.
    characters = unicodedata.normalize("NFKC", typed_phone)
    text = "".join(character for character in characters if character.isprintable())
    digits = phonenumbers.normalize_digits_only(text)
    if digits.startswith(INTERNATIONAL_PREFIX):
        text = f"+{digits.removeprefix(INTERNATIONAL_PREFIX)}"

    message = "Not a complete phone number with + or 00 and a country code"
    try:
        number = phonenumbers.parse(text)
    except phonenumbers.NumberParseException as error:
        raise InvalidFieldError("phone", message, ErrorCode.INVALID_PHONE) from error
    # Only the length is checked, because carriers open ranges before the library lists them.
    length_check = phonenumbers.is_possible_number_with_reason(number)
    if length_check != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidFieldError("phone", message, ErrorCode.INVALID_PHONE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
