"""Photos, their files and checks, and selfie verification."""
