"""Names and hosts of payment services, for `scam_detection`.

A brand that is also a common word or name (Wise, Steam, German "Zelle") is listed only with a
qualifier or as a host. A space in a name stands for an optional separator.
"""

# Matched as whole words, because they also begin unrelated words or are very short.
WHOLE_WORD_BRANDS = (
    "bizum", "kod blik", "blikiem", "bkash", "cash app", "gcash", "interac", "line pay", "mpesa",
    "m-pesa", "nequi", "paytm", "phonepe", "qiwi", "revolut", "skrill", "swisha", "tikkie", "usdt",
    "venmo", "vipps", "vippse", "papara", "paypay", "upi id", "ali pay",
    "zelle me", "zelle it", "my zelle", "via zelle", "by zelle", "on zelle", "use zelle",
    "have zelle", "with zelle", "through zelle", "por zelle", "mi zelle", "per zelle", "zellepay",
    "chave pix", "código pix", "pix key", "um pix", "meu pix", "seu pix", "o pix", "por pix",
    "pelo pix", "via pix",
)  # fmt: skip

# Matched at the start of a word, so that case endings are covered: "PayPalem", "пейпалом".
INFLECTED_BRANDS = (
    "western union", "money gram", "pay pal", "transferwise", "wise transfer", "world remit",
    "remitly", "payoneer", "ria money", "wechat pay", "kakao pay", "mercado pago",
    "picpay", "paymaya", "mobilepay", "promptpay", "truemoney", "easypaisa", "jazzcash",
    "orange money", "vodafone cash", "zalopay", "webmoney", "yoomoney", "koronapay", "binance",
    "coinbase", "paysafe", "neosurf", "transcash", "flexepin", "razer gold", "moneypak",
    "onevanilla", "vanilla visa",
    "вестерн юнион", "вестерн юніон", "уестърн юниън", "маниграм", "маніграм", "мъниграм",
    "пейпал", "пэйпал", "пайпал", "пейпел", "пейпъл", "юмани", "вебмани", "юнистрим", "бинанс",
    "бінанс", "γουέστερν γιούνιον",
)  # fmt: skip

# Matched anywhere: these scripts have no spaces, or attach particles to both ends of a word.
UNSPACED_BRANDS = (
    "ウエスタン ユニオン", "ウェスタン ユニオン", "マネーグラム", "ペイパル", "ペイペイ",
    "アリペイ", "バイナンス", "ビットキャッシュ", "ウェブマネー", "アマギフ",
    "西联汇款", "西聯匯款", "速汇金", "速匯金", "支付宝", "支付寶", "微信支付", "微信转账",
    "微信轉帳", "웨스턴 유니온", "웨스턴 유니언", "머니그램", "페이팔", "카카오 페이", "바이낸스",
    "문화 상품권", "เวสเทิร์น ยูเนี่ยน", "เวสเทิร์น ยูเนียน", "มันนี่แกรม", "เพย์พาล", "พร้อมเพย์",
    "ทรูมันนี่", "ويسترن يونيون", "وسترن يونيون", "وسترن یونیون", "ویسٹرن یونین", "موني جرام",
    "موني غرام", "مانی گرام", "منی گرام", "بايبال", "عبر باي بال", "حساب باي بال",
    "پی پال", "پے پال", "فودافون كاش",
    "ایزی پیسہ", "ווסטרן יוניון", "מאניגרם", "פייפאל", "פייפל", "वेस्टर्न यूनियन", "मनीग्राम",
    "पेपाल", "पेपैल", "पेटीएम", "ওয়েস্টার্ন ইউনিয়ন", "মানিগ্রাম", "পেপ্যাল",
)  # fmt: skip

# An issuer counts only next to a word for a card: "Steam card", "tarjeta de regalo de Amazon".
GIFT_CARD_ISSUERS = (
    "amazon", "apple", "itunes", "google play", "steam", "xbox", "playstation", "psn", "ebay",
    "sephora", "walmart", "アマゾン", "アップル", "グーグル プレイ", "アイチューンズ", "苹果",
    "蘋果", "亚马逊", "亞馬遜", "구글", "애플", "아마존", "амазон", "айтюнс", "أمازون", "آيتونز",
    "جوجل بلاي", "אמזון", "अमेज़न",
)  # fmt: skip

GIFT_CARD_WORDS = (
    "card", "cards", "giftcard", "giftcards", "voucher", "vouchers", "tarjeta", "tarjetas",
    "cartão", "cartões", "carte", "cartes", "carta regalo", "buono regalo", "karte", "karten",
    "gutschein", "gutscheine", "geschenkkarte", "guthabenkarte", "cadeaukaart", "cadeaubon",
    "gavekort", "presentkort", "lahjakortti", "lahjakortin", "karta", "kartu", "kartı", "kad",
    "kadi", "ajándékkártya", "thẻ quà", "δωροκάρτα", "карта", "карту", "карты", "картка", "картку",
    "ギフト", "カード", "礼品卡", "禮品卡", "充值卡", "点卡", "기프트", "상품권", "บัตร", "بطاقة",
    "بطاقات", "کارت", "کارڈ", "כרטיס מתנה", "कार्ड", "কার্ড",
)  # fmt: skip

# Links whose host contains a brand above (paypal.me, revolut.me, cash.app) need no entry.
PAYMENT_LINK_PREFIXES = (
    "wise.com", "xoom.com", "monzo.me", "bunq.me", "buy.stripe.com", "checkout.stripe.com",
    "donate.stripe.com", "square.link", "ko-fi.com", "buymeacoffee.com", "gofundme.com",
    "gofund.me", "mpago.la", "toss.me", "lydia-app.com", "leetchi.com", "send.monobank.ua",
    "nubank.com.br/pagar", "nubank.com.br/cobrar", "rzp.io", "razorpay.me", "paystack.com/pay",
    "flutterwave.com/pay", "pay.sumup.com", "upi://pay",
)  # fmt: skip
