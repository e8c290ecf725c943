"""The garbage collector's settings for a server process."""

import gc

# CPython's default of 700 starts a full collection every few batches of a large job.
YOUNG_GENERATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Call once the application is loaded: a full collection would walk all its objects, and stall a request."""
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
