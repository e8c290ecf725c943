from tests.support.riders import create_rider
from tests.support.sessions import add_block, add_follow

VIEWER_ROLES = ["owner", "follower", "requester", "stranger", "blocked", "blocker", "moderator"]
ROLES_BY_VISIBILITY = {
    "public": {"owner", "follower", "requester", "stranger", "moderator"},
    "followers": {"owner", "follower"},
    "private": {"owner"},
}


def create_viewer(owner, role):
    """Return a rider who stands to `owner` as `role`, one of VIEWER_ROLES."""
    if role == "owner":
        return owner
    viewer = create_rider(owner.application, role="moderator" if role == "moderator" else "rider")
    if role in ("follower", "requester"):
        add_follow(viewer, owner, is_approved=role == "follower")
    elif role == "blocked":
        add_block(owner, viewer)
    elif role == "blocker":
        add_block(viewer, owner)
    return viewer
