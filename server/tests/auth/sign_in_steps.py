PHONE = "+212600000001"


def request_code(client, phone=PHONE, **options):
    return client.post("/auth/code", json={"phone": phone}, **options)


def receive_code(client, phone=PHONE):
    assert request_code(client, phone).status_code == 200
    return client.app.state.runtime.services.sms_sender.find_latest_text()[:6]


def verify_code(client, code, phone=PHONE, name="Salma", headers=None, **fields):
    body = {"phone": phone, "code": code, "name": name} | fields
    return client.post("/auth/verify", json=body, headers=headers)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
