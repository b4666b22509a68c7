import pytest

from houma.users.phone import normalize_contact_phone, normalize_mobile_phone


@pytest.mark.parametrize(
    "text",
    [
        "06 00 00 00 01",
        "600000001",
        "+212 0600000001",
        "+212 (0)6 00-00-00-01",
        "212600000001",
        "00212 6.00.00.00.01",
        "٠٦٠٠٠٠٠٠٠١",
        "۰۶۰۰۰۰۰۰۰۱",
        "\u202a+212 6\u200f00\u202f00\u00a000 01\u202c",
    ],
)
def test_ordinary_spellings_give_one_number(text):
    assert normalize_mobile_phone(text) == "+212600000001"


def test_every_mobile_prefix_is_accepted():
    for prefix in range(600, 800):
        assert normalize_mobile_phone(f"0{prefix}123456") == f"+212{prefix}123456"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "+",
        "060000000",
        "06000000012",
        "0522000000",
        "0801000000",
        "+33612345678",
        "06000HOUMA",
        "0600000001 ext 2",
        "0600000001\x00",
    ],
)
def test_other_text_is_not_a_mobile_number(text):
    with pytest.raises(ValueError, match="6 or 7"):
        normalize_mobile_phone(text)


def test_contact_phone_accepts_a_landline():
    assert normalize_contact_phone("05 22 00 00 00") == "+212522000000"
