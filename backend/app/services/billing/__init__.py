"""Tiers, purchases, balances and Boosts."""
