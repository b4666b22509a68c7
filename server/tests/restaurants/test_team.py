from concurrent.futures import ThreadPoolExecutor

import pytest

from houma.restaurants.invitations import MAX_TEAM_SIZE
from houma.restaurants.models import MemberRole
from tests.factories import create_member, create_restaurant, create_user
from tests.order_steps import place_order, set_status
from tests.restaurants.requests import get_my_restaurant, send_as_owner


@pytest.fixture
def restaurant(runtime):
    return create_restaurant(self_delivery_enabled=True)


def invite_phone(client, restaurant, phone):
    return send_as_owner(client, restaurant, "POST", "invitations", {"phone": phone})


def invite_user(client, restaurant, user):
    return invite_phone(client, restaurant, user.phone).json()["invitations"][0]


def answer_invitation(client, user, invitation, answer):
    return client.post(f"/invitations/{invitation['id']}/{answer}", headers=user.headers)


def remove_member(client, restaurant, caller, member):
    path = f"/restaurants/{restaurant.id}/members/{member.id}"
    return client.delete(path, headers=caller.headers)


def test_invited_number_joins_after_signing_up(client, restaurant):
    invite_phone(client, restaurant, "06 11 22 33 44")
    user = create_user(phone="+212611223344")
    [invitation] = get_my_restaurant(client, user)["invitations"]

    answer_invitation(client, user, invitation, "accept")

    body = get_my_restaurant(client, user)
    assert (body["restaurant"]["memberRole"], body["invitations"]) == ("staff", [])
    assert "restaurant" in client.get("/users/me", headers=user.headers).json()["roles"]


def test_repeated_invitation_notifies_once(client, runtime, restaurant, customer):
    assert invite_user(client, restaurant, customer) == invite_user(client, restaurant, customer)
    assert len(runtime.services.push_sender.pushes) == 1


def test_declined_invitation_grants_nothing(client, restaurant, customer):
    answer_invitation(client, customer, invite_user(client, restaurant, customer), "decline")

    assert get_my_restaurant(client, customer) == {"restaurant": None, "invitations": []}


def test_cancelled_invitation_cannot_be_accepted(client, restaurant, customer):
    invitation = invite_user(client, restaurant, customer)

    send_as_owner(client, restaurant, "DELETE", f"invitations/{invitation['id']}")

    assert answer_invitation(client, customer, invitation, "accept").status_code == 404


def test_only_the_invitee_can_accept(client, restaurant, customer):
    invitation = invite_user(client, restaurant, customer)

    assert answer_invitation(client, create_user(), invitation, "accept").status_code == 404


def test_member_of_another_restaurant_keeps_the_invitation(client, restaurant):
    user = create_member(create_restaurant())

    response = answer_invitation(client, user, invite_user(client, restaurant, user), "accept")

    assert response.json()["code"] == "already_restaurant_member"
    assert len(get_my_restaurant(client, user)["invitations"]) == 1


def test_team_size_is_limited(client, restaurant):
    responses = [
        invite_phone(client, restaurant, f"06110000{index:02}") for index in range(MAX_TEAM_SIZE)
    ]

    assert (responses[-2].status_code, responses[-1].json()["code"]) == (201, "team_full")


def test_staff_cannot_manage_the_team(client, restaurant):
    member = create_member(restaurant)
    path = f"/restaurants/{restaurant.id}"

    responses = [
        client.post(f"{path}/invitations", json={"phone": "0611223344"}, headers=member.headers),
        client.patch(f"{path}/members/{member.id}", json={"role": "owner"}, headers=member.headers),
        remove_member(client, restaurant, member, create_member(restaurant)),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_removed_member_loses_access_and_events(client, restaurant, customer, read_events):
    member = create_member(restaurant)

    remove_member(client, restaurant, restaurant.owner, member)
    place_order(client, customer, restaurant)

    response = client.get(f"/restaurants/{restaurant.id}/team", headers=member.headers)
    assert response.status_code == 404
    assert client.get("/users/me", headers=member.headers).json()["roles"] == ["customer"]
    assert read_events("order.new")[0]["userIds"] == [restaurant.owner.id]


def test_last_owner_leaves_only_after_naming_another(client, restaurant):
    owner, member = restaurant.owner, create_member(restaurant)
    assert remove_member(client, restaurant, owner, owner).json()["code"] == "last_owner"

    send_as_owner(client, restaurant, "PATCH", f"members/{member.id}", {"role": "owner"})

    assert remove_member(client, restaurant, owner, owner).status_code == 204


def test_last_owner_cannot_become_staff(client, restaurant):
    path = f"members/{restaurant.owner.id}"

    response = send_as_owner(client, restaurant, "PATCH", path, {"role": "staff"})

    assert response.json()["code"] == "last_owner"


def test_one_of_two_owners_who_leave_at_once_stays(client, restaurant):
    owners = [restaurant.owner, create_member(restaurant, role=MemberRole.OWNER)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda user: remove_member(client, restaurant, user, user), owners)

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_member_on_a_delivery_cannot_be_removed(client, restaurant, customer):
    member = create_member(restaurant)
    order = place_order(client, customer, restaurant)
    set_status(client, member, order, "accepted", prepMin=20, dispatch="self")

    response = remove_member(client, restaurant, restaurant.owner, member)

    assert response.json()["code"] == "member_on_delivery"
