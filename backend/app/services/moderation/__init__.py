"""The moderator queue and the sanctions that its decisions apply."""
