"""A member's own account and profile, and the profile that others see."""
