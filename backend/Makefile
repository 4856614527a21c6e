PYTHON ?= python3
BIN := .venv/bin

.PHONY: help install lock lint format test migrate migration openapi benchmark benchmark-faults benchmark-sockets

help: ## List the targets
	@awk -F ':.*## ' '/^[a-z-]+:.*## / {printf "  make %-18s %s\n", $$1, $$2}' Makefile

install: ## Create .venv and install the locked packages
	$(PYTHON) -m venv .venv
	$(BIN)/python -m pip install --quiet --requirement requirements.txt

lock: ## Update requirements.txt from pyproject.toml
	$(BIN)/uv pip compile pyproject.toml --quiet --universal --python-version 3.11 --extra dev \
		--custom-compile-command "make lock" --output-file requirements.txt

lint: ## Check style and types
	$(BIN)/ruff check .
	$(BIN)/ruff format --check .
	$(BIN)/mypy

format: ## Fix style
	$(BIN)/ruff check --fix-only .
	$(BIN)/ruff format .

test: ## Run the tests on PostgreSQL and Redis
	$(BIN)/pytest

migrate: ## Apply the migrations to DATABASE_URL
	$(BIN)/alembic upgrade head

migration: ## Generate a migration from the models: make migration MESSAGE="Add a column"
	$(BIN)/alembic revision --autogenerate --message "$(or $(MESSAGE),$(error Set MESSAGE))"

openapi: ## Write openapi.json
	$(BIN)/python -m app.commands.export_openapi openapi.json

benchmark: ## Time every route: make benchmark MEMBER_COUNT=1000000
	$(BIN)/python -m benchmarks.routes

benchmark-faults: ## Exchange 10,000 messages while processes and connections fail
	$(BIN)/python -m benchmarks.faults

benchmark-sockets: ## Hold 5,000 sockets at 200 messages a second for 2 minutes
	$(BIN)/python -m benchmarks.sockets
