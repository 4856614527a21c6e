"""Visibility, blocks, reports and scam detection."""
