"""A `Mailer` that prints each sign-in code and stores the latest one of each address."""

from hashlib import sha256

from dev.state import DevState


def _build_state_name(email: str) -> str:
    return f"sign_in_code:{sha256(email.encode()).hexdigest()}"


class PrintingMailer:
    def __init__(self, state: DevState) -> None:
        self._state = state

    def send_sign_in_code(self, email: str, code: str) -> None:
        self._state.write_value(_build_state_name(email), code)
        print(f"Sign-in code: {code}", flush=True)

    def get_last_code(self, email: str) -> str | None:
        code: str | None = self._state.read_value(_build_state_name(email))
        return code
