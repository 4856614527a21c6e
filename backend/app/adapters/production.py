from app.adapters.jwks_token_verifier import JwksAppleTokenVerifier
from app.adapters.libre_translator import LibreTranslator
from app.adapters.pillow_photo_checker import PillowPhotoChecker
from app.adapters.protocols import Adapters
from app.adapters.smtp_code_sender import SmtpCodeSender
from app.config import ProductionSettings


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    """There is no face matcher, purchase verifier or push sender: see docs/deployment.md."""
    return Adapters(
        code_sender=SmtpCodeSender(settings),
        apple_token_verifier=JwksAppleTokenVerifier(settings),
        translator=LibreTranslator(settings),
        photo_checker=PillowPhotoChecker(),
    )
