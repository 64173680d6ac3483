"""The record of who has premium, and its live updates."""
