"""A worker that gets SIGKILL during its third push. Its argument is the current time."""

import signal
import sys
from dataclasses import replace
from datetime import datetime
from itertools import count

from dev.app import create_dev_services
from dev.settings import DevSettings
from lullwing.app import create_app
from lullwing.tasks.notifications import send_due_notifications
from tests.support.clock import FrozenClock


class TerminatingPush:
    call_numbers = count(1)

    def send_notification(self, user_id, message):
        if next(self.call_numbers) == 3:
            signal.raise_signal(signal.SIGKILL)


if __name__ == "__main__":
    settings = DevSettings()
    services = create_dev_services(settings, FrozenClock(datetime.fromisoformat(sys.argv[1])))
    create_app(settings, replace(services, push=TerminatingPush()))
    send_due_notifications()
