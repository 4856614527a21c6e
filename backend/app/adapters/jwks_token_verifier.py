import asyncio

import jwt

from app.adapters.protocols import AdapterError, AppleIdentity
from app.config import ProductionSettings

APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_SKEW_SECONDS = 30
KEY_REFRESH_COOLDOWN_SECONDS = 30


class JwksAppleTokenVerifier:
    """Verifies an identity token against Apple's key set, which an unknown key id refreshes."""

    def __init__(self, settings: ProductionSettings) -> None:
        self._client_id = settings.apple_client_id
        self._key_client = jwt.PyJWKClient(
            str(settings.apple_keys_url),
            timeout=settings.adapter_timeout_seconds,
            cooldown_duration=KEY_REFRESH_COOLDOWN_SECONDS,
        )

    async def verify_token(self, identity_token: str) -> AppleIdentity | None:
        try:
            key = await asyncio.to_thread(self._key_client.get_signing_key_from_jwt, identity_token)
            claims = jwt.decode(
                identity_token,
                key,
                algorithms=["RS256"],
                audience=self._client_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AdapterError("The key set could not be fetched") from error
        except jwt.PyJWTError:
            return None
        return AppleIdentity(claims["sub"], claims["nonce"])
