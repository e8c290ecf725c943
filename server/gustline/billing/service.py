from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from gustline.accounts.models import User
from gustline.accounts.service import publish_account_update
from gustline.billing.models import Purchase
from gustline.billing.schemas import PremiumStatus, PurchaseRequest
from gustline.clock import get_now
from gustline.database import get_db
from gustline.encryption import hash_secret
from gustline.errors import ApiError, ConflictError, ForbiddenError
from gustline.services import get_services


def require_premium(user: User) -> None:
    if not user.is_premium:
        raise ForbiddenError("premium_required", "This is part of Gustline Premium.")


def redeem_purchase(*, user: User, purchase: PurchaseRequest) -> PremiumStatus:
    """Extend the user's premium to the end of the paid period. It never shortens it."""
    billing = get_services().billing
    if billing is None:
        raise ApiError("billing_unavailable", "Purchases are not available right now.")
    paid_until = billing.verify_purchase(user_id=user.id, plan_id=purchase.plan_id, receipt=purchase.receipt)
    if paid_until is None:
        raise ApiError("invalid_receipt", "The store could not confirm this purchase.")
    if paid_until <= get_now():
        raise ApiError("subscription_expired", "This subscription has ended.")
    _bind_receipt(user, purchase.receipt)
    publish_account_update(user=user)
    statement = (
        update(User).where(User.id == user.id).values(premium_until=func.greatest(User.premium_until, paid_until))
    )
    return PremiumStatus.model_validate(get_db().execute(statement.returning(User.premium_until)).one())


def _bind_receipt(user: User, receipt: str) -> None:
    receipt_hash = hash_secret(receipt)
    has_deleted_owner = (Purchase.user_id == User.id, User.deleted_at.is_not(None))
    get_db().execute(delete(Purchase).where(Purchase.receipt_hash == receipt_hash, *has_deleted_owner))
    statement = insert(Purchase).values(receipt_hash=receipt_hash, user_id=user.id)
    # Unlike DO NOTHING, an update that changes nothing returns the existing row.
    statement = statement.on_conflict_do_update(
        index_elements=[Purchase.receipt_hash], set_={"user_id": Purchase.user_id}
    )
    if get_db().scalar(statement.returning(Purchase.user_id)) != user.id:
        raise ConflictError("receipt_in_use", "This purchase belongs to another Gustline account.")
