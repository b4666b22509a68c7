from houma.config import Settings
from houma.users.models import Language


def select_sms_language(settings: Settings, language: Language) -> Language:
    """Replace Arabic with French on a gateway that carries only the GSM alphabet."""
    if language is Language.ARABIC and not settings.sms_supports_arabic:
        return Language.FRENCH
    return language
