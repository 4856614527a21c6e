"""Detects payment details in a text, without knowing its language.

Every repetition in these patterns is bounded, so the time is linear in the length of the text.
"""

import re
import unicodedata
from collections.abc import Iterable

from stdnum import bitcoin, iban, numdb
from stdnum.br import cnpj, cpf

from app.services.safety import payment_terms

# Latin and Greek accents, Arabic vowel marks and elongation, and invisible formatting characters.
_IGNORED_PATTERN = re.compile(
    r"[\u0300-\u036f\u0640\u064b-\u0655\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]"
)
_NON_ASCII_DIGIT_PATTERN = re.compile(r"[^\D0-9]")


def _normalize_text(text: str) -> str:
    """Fold full-width characters, accents and the digits of other scripts. Case is kept."""
    text = _IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return _NON_ASCII_DIGIT_PATTERN.sub(lambda digit: str(int(digit[0])), text)


# `\b` finds no boundary in "PayPalで", so only the letters of spaced scripts continue a word.
_LETTER = "[a-zα-ωа-яіє]"
_SEPARATOR = r"[\s._・\-\u2010-\u2015\u2212]{0,3}"


def _build_term_pattern(terms: Iterable[str], *, allow_suffix: bool = False) -> str:
    """Build a pattern for any of `terms` that neither starts nor ends inside a spaced word."""
    word_lists = (_normalize_text(term).casefold().split() for term in terms)
    alternatives = "|".join(_SEPARATOR.join(map(re.escape, words)) for words in word_lists)
    boundary = f"(?!(?<={_LETTER}){_LETTER})"
    return f"{boundary}(?:{alternatives}){'' if allow_suffix else boundary}"


_WHOLE_WORDS = _build_term_pattern(
    payment_terms.WHOLE_WORD_BRANDS + payment_terms.PAYMENT_LINK_PREFIXES
)
_WORD_PREFIXES = _build_term_pattern(
    payment_terms.INFLECTED_BRANDS + payment_terms.UNSPACED_BRANDS, allow_suffix=True
)
_BRAND_PATTERN = re.compile(f"{_WHOLE_WORDS}|{_WORD_PREFIXES}")

_ISSUER = _build_term_pattern(payment_terms.GIFT_CARD_ISSUERS)
_CARD_WORD = _build_term_pattern(payment_terms.GIFT_CARD_WORDS)
_SAME_CLAUSE = r"[^.,!?。、\n]{0,16}"
_GIFT_CARD_PATTERN = re.compile(
    f"{_ISSUER}{_SAME_CLAUSE}{_CARD_WORD}|{_CARD_WORD}{_SAME_CLAUSE}{_ISSUER}"
)

_IBAN_START_PATTERN = re.compile(rf"(?<![a-z])([a-z]{{2}}){_SEPARATOR}[0-9]{{2}}")
_IBAN_REGISTRY = numdb.get("iban")

_PIX_WORD_PATTERN = re.compile(_build_term_pattern(["pix"]))
_PIX_KEY_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|\w@\w|\d{4}[ -]?\d{4}")
_TAX_NUMBER_PATTERN = re.compile(r"\d[\d./ -]{9,16}\d")

_BASE58 = "[1-9A-HJ-NP-Za-km-z]"
_BITCOIN_ADDRESS_PATTERN = re.compile(rf"\b[13]{_BASE58}{{25,34}}\b", re.ASCII)
# python-stdnum has no checksum for these formats, and no ordinary word has their shape.
_OTHER_ADDRESS_PATTERN = re.compile(
    rf"""\b(?:
        (?i:0x[0-9a-f]{{40}})                                  # Ethereum and compatible chains
      | (?i:(?:bc|ltc|bnb|addr)1[02-9ac-hj-np-z]{{38,98}})     # Bech32 and Bech32m
      | (?<![/=-])(?=[A-Za-z]{{0,33}}[0-9])(?:                 # Base58, unless it is part of a URL
            [TLMDr]{_BASE58}{{32,33}}                          # Tron, Litecoin, Dogecoin, XRP
          | {_BASE58}{{43,44}}                                 # Solana
          | [48]{_BASE58}{{94}}                                # Monero
        )
    )\b""",
    re.ASCII | re.VERBOSE,
)


def contains_payment_details(text: str) -> bool:
    """Return whether `text` has an account number, a payment link or a payment brand."""
    normalized_text = _normalize_text(text)
    folded_text = normalized_text.casefold()
    return (
        _BRAND_PATTERN.search(folded_text) is not None
        or _GIFT_CARD_PATTERN.search(folded_text) is not None
        or _contains_iban(folded_text)
        or _contains_pix_code(folded_text)
        or _contains_cryptocurrency_address(normalized_text)
    )


def _contains_iban(text: str) -> bool:
    for start in _IBAN_START_PATTERN.finditer(text):
        # Words can follow an IBAN as its groups do, so only the country's length marks its end.
        length = _get_account_number_length(start[1])
        account_pattern = re.compile(f"(?:{_SEPARATOR}[a-z0-9]){{{length}}}")
        account = account_pattern.match(text, start.end())
        if length and account and iban.is_valid(re.sub(_SEPARATOR, "", start[0] + account[0])):
            return True
    return False


def _get_account_number_length(country_code: str) -> int:
    """Return the length of the country's IBAN after its check digits, or 0 if it has no IBAN."""
    _, properties = _IBAN_REGISTRY.info(country_code.upper())[0]
    return sum(map(int, re.findall(r"\d+", properties.get("bban", ""))))


def _contains_pix_code(text: str) -> bool:
    if "br.gov.bcb.pix" in text:
        return True
    # A key is a UUID, an email address, a phone number or a tax number, so it needs the word too.
    if not _PIX_WORD_PATTERN.search(text):
        return False
    return _PIX_KEY_PATTERN.search(text) is not None or any(
        cpf.is_valid(number) or cnpj.is_valid(number)
        for number in _TAX_NUMBER_PATTERN.findall(text)
    )


def _contains_cryptocurrency_address(text: str) -> bool:
    return _OTHER_ADDRESS_PATTERN.search(text) is not None or any(
        map(bitcoin.is_valid, _BITCOIN_ADDRESS_PATTERN.findall(text))
    )
