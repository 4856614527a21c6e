"""Matches, messages and call dates."""
