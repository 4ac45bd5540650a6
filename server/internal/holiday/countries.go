package holiday

import (
	"github.com/rickar/cal/v2/at"
	"github.com/rickar/cal/v2/au"
	"github.com/rickar/cal/v2/be"
	"github.com/rickar/cal/v2/ca"
	"github.com/rickar/cal/v2/ch"
	"github.com/rickar/cal/v2/cz"
	"github.com/rickar/cal/v2/de"
	"github.com/rickar/cal/v2/dk"
	"github.com/rickar/cal/v2/es"
	"github.com/rickar/cal/v2/fi"
	"github.com/rickar/cal/v2/fr"
	"github.com/rickar/cal/v2/it"
	"github.com/rickar/cal/v2/nl"
	"github.com/rickar/cal/v2/no"
	"github.com/rickar/cal/v2/pl"
	"github.com/rickar/cal/v2/pt"
	"github.com/rickar/cal/v2/se"
	"github.com/rickar/cal/v2/us"
)

var countries = []Country{
	{Code: "GB", Name: Name{"United Kingdom", "Vereinigtes Königreich"}, Currency: "GBP", Regions: []Region{
		{"GB-ENG", Name{"England and Wales", "England und Wales"}, "Europe/London", englandHolidays},
		{"GB-SCT", Name{"Scotland", "Schottland"}, "Europe/London", scotlandHolidays},
		{"GB-NIR", Name{"Northern Ireland", "Nordirland"}, "Europe/London", northernIrelandHolidays},
	}},
	{Code: "DE", Name: Name{"Germany", "Deutschland"}, Currency: "EUR", Regions: []Region{
		{"DE-BW", Name{"Baden-Württemberg", "Baden-Württemberg"}, "Europe/Berlin", de.HolidaysBW},
		{"DE-BY", Name{"Bavaria", "Bayern"}, "Europe/Berlin", de.HolidaysBY},
		{"DE-BE", Name{"Berlin", "Berlin"}, "Europe/Berlin", de.HolidaysBE},
		{"DE-BB", Name{"Brandenburg", "Brandenburg"}, "Europe/Berlin", de.HolidaysBB},
		{"DE-HB", Name{"Bremen", "Bremen"}, "Europe/Berlin", de.HolidaysHB},
		{"DE-HH", Name{"Hamburg", "Hamburg"}, "Europe/Berlin", de.HolidaysHH},
		{"DE-HE", Name{"Hesse", "Hessen"}, "Europe/Berlin", de.HolidaysHE},
		{"DE-MV", Name{"Mecklenburg-Vorpommern", "Mecklenburg-Vorpommern"}, "Europe/Berlin", mecklenburgHolidays},
		{"DE-NI", Name{"Lower Saxony", "Niedersachsen"}, "Europe/Berlin", de.HolidaysNI},
		{"DE-NW", Name{"North Rhine-Westphalia", "Nordrhein-Westfalen"}, "Europe/Berlin", de.HolidaysNW},
		{"DE-RP", Name{"Rhineland-Palatinate", "Rheinland-Pfalz"}, "Europe/Berlin", de.HolidaysRP},
		{"DE-SL", Name{"Saarland", "Saarland"}, "Europe/Berlin", de.HolidaysSL},
		{"DE-SN", Name{"Saxony", "Sachsen"}, "Europe/Berlin", de.HolidaysSN},
		{"DE-ST", Name{"Saxony-Anhalt", "Sachsen-Anhalt"}, "Europe/Berlin", de.HolidaysST},
		{"DE-SH", Name{"Schleswig-Holstein", "Schleswig-Holstein"}, "Europe/Berlin", de.HolidaysSH},
		{"DE-TH", Name{"Thuringia", "Thüringen"}, "Europe/Berlin", de.HolidaysTH},
	}},
	{Code: "CH", Name: Name{"Switzerland", "Schweiz"}, Currency: "CHF", Regions: []Region{
		{"CH-AG", Name{"Aargau", "Aargau"}, "Europe/Zurich", ch.HolidaysAG},
		{"CH-AR", Name{"Appenzell Ausserrhoden", "Appenzell Ausserrhoden"}, "Europe/Zurich", ch.HolidaysAR},
		{"CH-AI", Name{"Appenzell Innerrhoden", "Appenzell Innerrhoden"}, "Europe/Zurich", ch.HolidaysAI},
		{"CH-BL", Name{"Basel-Landschaft", "Basel-Landschaft"}, "Europe/Zurich", ch.HolidaysBL},
		{"CH-BS", Name{"Basel-Stadt", "Basel-Stadt"}, "Europe/Zurich", ch.HolidaysBS},
		{"CH-BE", Name{"Bern", "Bern"}, "Europe/Zurich", ch.HolidaysBE},
		{"CH-FR", Name{"Fribourg", "Freiburg"}, "Europe/Zurich", ch.HolidaysFR},
		{"CH-GE", Name{"Geneva", "Genf"}, "Europe/Zurich", ch.HolidaysGE},
		{"CH-GL", Name{"Glarus", "Glarus"}, "Europe/Zurich", ch.HolidaysGL},
		{"CH-GR", Name{"Graubünden", "Graubünden"}, "Europe/Zurich", ch.HolidaysGR},
		{"CH-JU", Name{"Jura", "Jura"}, "Europe/Zurich", ch.HolidaysJU},
		{"CH-LU", Name{"Lucerne", "Luzern"}, "Europe/Zurich", ch.HolidaysLU},
		{"CH-NE", Name{"Neuchâtel", "Neuenburg"}, "Europe/Zurich", ch.HolidaysNE},
		{"CH-NW", Name{"Nidwalden", "Nidwalden"}, "Europe/Zurich", ch.HolidaysNW},
		{"CH-OW", Name{"Obwalden", "Obwalden"}, "Europe/Zurich", ch.HolidaysOW},
		{"CH-SH", Name{"Schaffhausen", "Schaffhausen"}, "Europe/Zurich", ch.HolidaysSH},
		{"CH-SZ", Name{"Schwyz", "Schwyz"}, "Europe/Zurich", ch.HolidaysSZ},
		{"CH-SO", Name{"Solothurn", "Solothurn"}, "Europe/Zurich", ch.HolidaysSO},
		{"CH-SG", Name{"St. Gallen", "St. Gallen"}, "Europe/Zurich", ch.HolidaysSG},
		{"CH-TG", Name{"Thurgau", "Thurgau"}, "Europe/Zurich", ch.HolidaysTG},
		{"CH-TI", Name{"Ticino", "Tessin"}, "Europe/Zurich", ch.HolidaysTI},
		{"CH-UR", Name{"Uri", "Uri"}, "Europe/Zurich", ch.HolidaysUR},
		{"CH-VS", Name{"Valais", "Wallis"}, "Europe/Zurich", ch.HolidaysVS},
		{"CH-VD", Name{"Vaud", "Waadt"}, "Europe/Zurich", ch.HolidaysVD},
		{"CH-ZG", Name{"Zug", "Zug"}, "Europe/Zurich", ch.HolidaysZG},
		{"CH-ZH", Name{"Zurich", "Zürich"}, "Europe/Zurich", ch.HolidaysZH},
	}},
	{Code: "AU", Name: Name{"Australia", "Australien"}, Currency: "AUD", Regions: []Region{
		{"AU-ACT", Name{"Australian Capital Territory", "Australian Capital Territory"}, "Australia/Sydney", au.HolidaysACT},
		{"AU-NSW", Name{"New South Wales", "New South Wales"}, "Australia/Sydney", au.HolidaysNSW},
		{"AU-NT", Name{"Northern Territory", "Northern Territory"}, "Australia/Darwin", au.HolidaysNT},
		{"AU-QLD", Name{"Queensland", "Queensland"}, "Australia/Brisbane", au.HolidaysQLD},
		{"AU-SA", Name{"South Australia", "South Australia"}, "Australia/Adelaide", au.HolidaysSA},
		{"AU-TAS", Name{"Tasmania", "Tasmanien"}, "Australia/Hobart", au.HolidaysTAS},
		{"AU-VIC", Name{"Victoria", "Victoria"}, "Australia/Melbourne", au.HolidaysVIC},
		{"AU-WA", Name{"Western Australia", "Western Australia"}, "Australia/Perth", au.HolidaysWA},
	}},
	newSingleRegionCountry("AT", Name{"Austria", "Österreich"}, "EUR", "Europe/Vienna", at.Holidays),
	newSingleRegionCountry("BE", Name{"Belgium", "Belgien"}, "EUR", "Europe/Brussels", be.Holidays),
	newSingleRegionCountry("CA", Name{"Canada", "Kanada"}, "CAD", "America/Toronto", ca.Holidays),
	newSingleRegionCountry("CZ", Name{"Czechia", "Tschechien"}, "CZK", "Europe/Prague", cz.Holidays),
	newSingleRegionCountry("DK", Name{"Denmark", "Dänemark"}, "DKK", "Europe/Copenhagen", dk.Holidays),
	newSingleRegionCountry("ES", Name{"Spain", "Spanien"}, "EUR", "Europe/Madrid", es.Holidays),
	newSingleRegionCountry("FI", Name{"Finland", "Finnland"}, "EUR", "Europe/Helsinki", fi.Holidays),
	newSingleRegionCountry("FR", Name{"France", "Frankreich"}, "EUR", "Europe/Paris", fr.Holidays),
	newSingleRegionCountry("IE", Name{"Ireland", "Irland"}, "EUR", "Europe/Dublin", irelandHolidays),
	newSingleRegionCountry("IT", Name{"Italy", "Italien"}, "EUR", "Europe/Rome", it.Holidays),
	newSingleRegionCountry("NL", Name{"Netherlands", "Niederlande"}, "EUR", "Europe/Amsterdam", nl.Holidays),
	newSingleRegionCountry("NO", Name{"Norway", "Norwegen"}, "NOK", "Europe/Oslo", no.Holidays),
	newSingleRegionCountry("PL", Name{"Poland", "Polen"}, "PLN", "Europe/Warsaw", pl.Holidays),
	newSingleRegionCountry("PT", Name{"Portugal", "Portugal"}, "EUR", "Europe/Lisbon", pt.Holidays),
	newSingleRegionCountry("SE", Name{"Sweden", "Schweden"}, "SEK", "Europe/Stockholm", se.Holidays),
	newSingleRegionCountry("US", Name{"United States", "Vereinigte Staaten"}, "USD", "America/New_York", us.Holidays),
}
