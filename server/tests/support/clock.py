from datetime import UTC, datetime, timedelta

# 14:00 in Europe/Madrid.
START_AT = datetime(2026, 7, 15, 12, tzinfo=UTC)
PREMIUM_UNTIL = START_AT + timedelta(days=30)
