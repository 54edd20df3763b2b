"""The airlines and aircraft of the fake timetable. The fleet data is invented."""

# IATA code: ICAO code and name.
AIRLINES = {
    "AA": ("AAL", "American Airlines"),
    "AS": ("ASA", "Alaska Airlines"),
    "B6": ("JBU", "JetBlue"),
    "BA": ("BAW", "British Airways"),
    "CX": ("CPA", "Cathay Pacific"),
    "DL": ("DAL", "Delta Air Lines"),
    "EK": ("UAE", "Emirates"),
    "LH": ("DLH", "Lufthansa"),
    "MH": ("MAS", "Malaysia Airlines"),
    "NH": ("ANA", "All Nippon Airways"),
    "QF": ("QFA", "Qantas"),
    "SQ": ("SIA", "Singapore Airlines"),
    "TK": ("THY", "Turkish Airlines"),
    "TP": ("TAP", "TAP Air Portugal"),
    "U2": ("EZY", "easyJet"),
    "UA": ("UAL", "United Airlines"),
    "WN": ("SWA", "Southwest Airlines"),
}
IATA_CODE_BY_ICAO_CODE = {icao_code: iata_code for iata_code, (icao_code, _) in AIRLINES.items()}

TYPE_NAME_BY_CODE = {
    "A20N": "Airbus A320neo",
    "A21N": "Airbus A321neo",
    "A321": "Airbus A321",
    "A359": "Airbus A350-900",
    "A388": "Airbus A380-800",
    "B38M": "Boeing 737 MAX 8",
    "B738": "Boeing 737-800",
    "B739": "Boeing 737-900",
    "B752": "Boeing 757-200",
    "B772": "Boeing 777-200ER",
    "B77W": "Boeing 777-300ER",
    "B789": "Boeing 787-9",
    "BCS3": "Airbus A220-300",
}

# Flight number: type code, registration and first-flight year. U2 1234 has no aircraft.
FLEET = {
    "AA 1180": ("B738", "N918AN", 1999),
    "AA 2210": ("A321", "N157UW", 2013),
    "AS 25": ("B739", "N265AK", 2016),
    "AS 61": ("B738", "N563AS", 2006),
    "AS 99": ("B739", "N298AK", 2019),
    "B6 123": ("A21N", "N2105J", 2020),
    "B6 318": ("BCS3", "N3044J", 2021),
    "BA 117": ("B772", "G-VIIA", 1997),
    "BA 178": ("B77W", "G-STBK", 2014),
    "BA 212": ("A388", "G-XLEF", 2014),
    "CX 831": ("A359", "B-LRM", 2017),
    "DL 1447": ("A321", "N341DN", 2018),
    "DL 882": ("A321", "N372DN", 2019),
    "EK 500": ("B77W", "A6-EQH", 2017),
    "MH 750": ("B738", "9M-MXK", None),
    "NH 106": ("B789", "JA892A", 2017),
    "QF 12": ("A388", "VH-OQK", 2011),
    "SQ 231": ("A359", "9V-SMU", 2018),
    "TK 2": ("B77W", "TC-LJH", 2016),
    "TK 20": ("B789", "TC-LLC", 2019),
    "TP 217": ("A21N", "CS-TXD", 2019),
    "UA 523": ("B752", "N14118", 1997),
    "WN 1492": ("B38M", "N8712L", 2017),
}
