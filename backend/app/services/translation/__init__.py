"""The translation cache and the worker that fills it."""
