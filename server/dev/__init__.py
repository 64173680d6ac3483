"""Development tools. Nothing in app/ imports this package."""
