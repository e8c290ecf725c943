from gustline.schemas import ApiModel


class AuthenticationFrame(ApiModel):
    token: str
