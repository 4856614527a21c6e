"""Business rules, with one package per area. The modules at this level serve every area."""
