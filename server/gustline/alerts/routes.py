from apiflask import APIBlueprint

from gustline.accounts.authentication import get_current_user
from gustline.alerts.schemas import SpotAlertList, SpotAlertRequest
from gustline.alerts.service import describe_alerts, switch_alert_off, switch_alert_on

blueprint = APIBlueprint("alerts", __name__, url_prefix="/api")


@blueprint.get("/spot-alerts")
@blueprint.output(SpotAlertList)
def list_spot_alerts() -> SpotAlertList:
    return describe_alerts(get_current_user())


@blueprint.put("/spot-alerts/<spot_id>")
@blueprint.input(SpotAlertRequest)
@blueprint.output(SpotAlertList)
def set_spot_alert(spot_id: str, json_data: SpotAlertRequest) -> SpotAlertList:
    switch_alert_on(user=get_current_user(), spot_id=spot_id, min_kn=json_data.min_kn)
    return describe_alerts(get_current_user())


@blueprint.delete("/spot-alerts/<spot_id>")
@blueprint.output(SpotAlertList)
def delete_spot_alert(spot_id: str) -> SpotAlertList:
    switch_alert_off(user=get_current_user(), spot_id=spot_id)
    return describe_alerts(get_current_user())
