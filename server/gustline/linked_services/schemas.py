from typing import Literal

from apiflask.fields import UploadFile
from pydantic import Field

from gustline.schemas import ApiModel, StorableText

Provider = Literal["fitnessA", "fitnessB"]


class LinkedServiceResponse(ApiModel):
    provider: Provider
    name: str
    is_connected: bool


class LinkedServiceList(ApiModel):
    items: list[LinkedServiceResponse]


class LinkAuthorization(ApiModel):
    url: str


class LinkCompletion(ApiModel):
    ticket: StorableText = Field(min_length=1, max_length=100)


class ExportUpload(ApiModel):
    file: UploadFile


class ExportResult(ApiModel):
    was_sent_before: bool
