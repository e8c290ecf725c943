from apiflask import APIBlueprint

from gustline.accounts.authentication import get_current_user
from gustline.billing.schemas import PremiumStatus, PurchaseRequest
from gustline.billing.service import redeem_purchase
from gustline.rate_limits.service import limit_by_user

blueprint = APIBlueprint("billing", __name__, url_prefix="/api")


@blueprint.post("/purchases")
@blueprint.input(PurchaseRequest)
@blueprint.output(PremiumStatus)
@limit_by_user("30 per hour")
def verify_purchase(json_data: PurchaseRequest) -> PremiumStatus:
    return redeem_purchase(user=get_current_user(), purchase=json_data)
