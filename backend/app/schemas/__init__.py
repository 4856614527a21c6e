"""Pydantic bodies of HTTP requests, HTTP responses and socket events."""
