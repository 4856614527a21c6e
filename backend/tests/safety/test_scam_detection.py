import pytest

from app.services.safety.scam_detection import contains_payment_details


@pytest.mark.parametrize(
    "text",
    [
        "DE89370400440532013000",
        "send it to DE89 3704 0044 0532 0130 00 please",
        "mi cuenta es es91 2100 0418 4502 0005 1332 gracias",
        "gb29-nwbk-6016-1331-9268-19",
        "IBAN:FR14 2004 1010 0505 0001 3M02 606.",
        "NL 91 ABNA 0417 1643 00",
        "口座はＤＥ８９　３７０４　００４４　０５３２　０１３０　００です",
        "请汇款到DE89370400440532013000谢谢",
        "DE89\u00a03704\u00a00044\n0532\u200b0130 00",
        "حسابي SA٠٣٨٠٠٠٠٠٠٠٦٠٨٠١٠١٦٧٥١٩",
    ],
)
def test_iban_is_detected(text):
    assert contains_payment_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "00020126580014BR.GOV.BCB.PIX0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR",
        "Pix: 390.533.447-05",
        "pix 123e4567-e12b-12d1-a456-426655440000",
        "PIX ana@example.com",
        "pix (11) 91234-5678",
        "me faz um pix, amor",
    ],
)
def test_pix_code_is_detected(text):
    assert contains_payment_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "1NEDqZPvTWRaoho48qXuLLsrYomMXPABfD",
        "ここに1NEDqZPvTWRaoho48qXuLLsrYomMXPABfD送って",
        "bitcoin:BC1QARDV855YJNGSPVXUTTQ897AQCA3LXJU2Y69JCE?amount=1",
        "bc1p5d7rjq7g6rdk2yhzks9smlaqtedr4dekq08ge8ztwac72sfr9rusxg3297",
        "地址0x52908400098527886E0F7030069857D2E4169EE7。",
        "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t",
    ],
)
def test_cryptocurrency_address_is_detected(text):
    assert contains_payment_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "https://paypal.me/ana/50",
        "cash.app/$ana",
        "Revolut.me/ana",
        "https://wise.com/pay/me/ana",
        "こちらhttps://buy.stripe.com/abcから",
    ],
)
def test_payment_link_is_detected(text):
    assert contains_payment_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "Can you use Western Union?",
        "westernunion",
        "money-gram is fine",
        "ＰａｙＰａｌで送ってください",
        "ｳｴｽﾀﾝﾕﾆｵﾝで",
        "ウエスタン・ユニオンで送金して",
        "请用支付宝转给我",
        "페이팔로 보내줘",
        "Отправь через Вестерн Юнион",
        "zapłać PayPalem",
        "أرسل المال بويسترن يونيون",
        "โอนผ่านพร้อมเพย์ได้ไหม",
        "hazme un Bizum",
    ],
)
def test_money_transfer_brand_is_detected(text):
    assert contains_payment_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "buy me a Steam card",
        "two google play gift cards",
        "una tarjeta de regalo de Amazon",
        "Kauf mir einen Amazon-Gutschein",
        "Amazonギフト券を買って",
        "帮我买苹果礼品卡",
        "구글 기프트카드 사줘",
    ],
)
def test_gift_card_brand_is_detected(text):
    assert contains_payment_details(text)


@pytest.mark.parametrize(
    "text", ["DE88 3704 0044 0532 0130 00", "1NEDqZPvTWRaoho48qXuLLsrYomMXPABfX"]
)
def test_number_with_invalid_checksum_is_ignored(text):
    assert not contains_payment_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "The ticket costs €1.249,99, about $1,350 or ¥198000",
        "I land on 2027-03-14 at 18:45, or 14/03/2027 at 20.15",
        "My flights are BA 2490, LH716 and AT 970, booking ES12AB",
        "Call me at 49 151 2345 6789 0123 or +34 612 34 56 78",
        "meu número é +55 11 91234-5678",
        "電話番号は０９０－１２３４－５６７８です",
        "That is a wise choice. I baked an apple pie and let off steam",
        "I got your card! Now I am eating an apple",
        "La revolución, the revolution and a gazelle chased by paparazzi",
        "Send me more pix of your cat, my Pixel broke",
        "I would love to see the Amazon",
        "https://docs.example.com/d/1BxiMVs9XRA5nFMdKvBdBZjgmUUqptxbs74PgvE2upms/edit",
        "Hahahahahahahahahahahahahahahahahahahahahaha",
        "Wat een mooie blik",
        "Jede Zelle meines Körpers vermisst dich",
        "باي بالتوفيق",
        "Ali pays for dinner",
        "🌷🌷",
    ],
)
def test_ordinary_text_raises_no_warning(text):
    assert not contains_payment_details(text)
