"""The text of the mail that carries a code."""

from datetime import timedelta
from enum import StrEnum

from app.mail import Mail


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


SUBJECTS = {
    CodePurpose.SIGN_IN: "is your Underfoot sign-in code",
    CodePurpose.DELETE_ACCOUNT: "is your code to delete your Underfoot account",
}
INSTRUCTIONS = {
    CodePurpose.SIGN_IN: "Enter this code in Underfoot to sign in:",
    CodePurpose.DELETE_ACCOUNT: "Enter this code to delete your Underfoot account for good:",
}


def create_code_mail(email: str, code: str, purpose: CodePurpose, lifetime: timedelta) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} {SUBJECTS[purpose]}",
        body=(
            f"{INSTRUCTIONS[purpose]}\n\n"
            f"{code}\n\n"
            f"It works once, for the next {lifetime // timedelta(minutes=1)} minutes. "
            "Please keep it to yourself.\n\n"
            "If you didn't ask for it, you can ignore this email. Nothing will change.\n"
        ),
    )
