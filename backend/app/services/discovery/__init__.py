"""The feed, Daily Picks, likes and passes."""
