package drug_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/drug"
)

func TestMatchAllergy(t *testing.T) {
	t.Parallel()
	const noMatch = api.AllergyMatch("")
	for _, testCase := range []struct {
		substance, medicine string
		expected            api.AllergyMatch
	}{
		{"Penisilin", "Amoxicillin 500 mg", api.AllergyMatchSameClass},
		{"amoksisilin", "Ampicillin 1 g", api.AllergyMatchSameClass},
		{"AMOKSISILIN", "Amoxicillin500mg", api.AllergyMatchIngredient},
		{"amoxycillin", "Amoksisilin sirup", api.AllergyMatchIngredient},
		{"amoxcillin", "Amoksisilin sirup", api.AllergyMatchIngredient},
		{"obat golongan penicilin", "Koamoksiklav 625", api.AllergyMatchSameClass},
		{"Penicillin", "Amoxsan amoxicillin", api.AllergyMatchSameClass},
		{"betalaktam", "Ceftriaxone 1 g", api.AllergyMatchSameClass},
		{"udang, sulpha", "Cotrimoxazole 480 mg", api.AllergyMatchSameClass},
		{"Kotrimoksazol", "Trimethoprim 100 mg", api.AllergyMatchSameClass},
		{"Antalgin", "Asam mefenamat 500 mg", api.AllergyMatchSameClass},
		{"PCT", "Bodrex parasetamol, kafein", api.AllergyMatchSameClass},
		{"ACE-inhibitor", "Kaptopril 25 mg", api.AllergyMatchSameClass},
		{"alopurinol", "Allopurinol 100 mg", api.AllergyMatchIngredient},
		{"kloramfenikol", "Chloramphenicol eye drops", api.AllergyMatchIngredient},
		{"Penicillin", "Sefadroksil 500 mg", api.AllergyMatchCrossReactivity},
		{"Meropenem", "Amoxicillin 500 mg", api.AllergyMatchCrossReactivity},
		{"Sulfa", "Dapson 100 mg", api.AllergyMatchCrossReactivity},
		{"Penicillin, cefixime", "Cefadroxil 500 mg", api.AllergyMatchSameClass},
		{"sulfa", "Magnesium sulfat", noMatch},
		{"sulfa", "Fero sulfat", noMatch},
		{"sulfa", "Furosemide 40 mg", noMatch},
		{"Morfin sulfat", "Magnesium sulphate 20%", noMatch},
		{"Asam mefenamat 500 mg", "Asam folat 500 mg", noMatch},
		{"Eritromisin", "Clindamycin 300 mg", noMatch},
		{"Metformin", "Metronidazole 500 mg", noMatch},
		{"Seafood", "Iohexol", noMatch},
		{"?", "Paracetamol", noMatch},
	} {
		t.Run(testCase.substance+" and "+testCase.medicine, func(t *testing.T) {
			t.Parallel()
			match, isMatch := drug.MatchAllergy(testCase.substance, testCase.medicine)
			require.Equal(t, testCase.expected, match)
			require.Equal(t, testCase.expected != noMatch, isMatch)
		})
	}
}

func TestIndonesianSpellingsBelongToTheirClass(t *testing.T) {
	t.Parallel()
	for className, spellings := range map[string]string{
		"penicillin":         "penisilin, amoksisilin, amoxicilin, ampisilin, benzilpenisilin, fenoksimetil penisilin, kloksasilin, piperasilin",
		"cephalosporin":      "sefalosporin, sefadroksil, sefaleksin, cephalexin, sefazolin, sefuroksim, sefiksim, sefoperazon, sefotaksim, seftazidim, seftriakson, sefepim, sefpirom",
		"sulphonamide":       "sulfonamid, kotrimoksazol, sulfametoksazol, sulfadiazin, sulfasalazin",
		"quinolone":          "kuinolon, fluorokuinolon, siprofloksasin, levofloksasin, moksifloksasin, ofloksasin, asam pipemidat",
		"macrolide":          "makrolid, azitromisin, eritromisin, klaritromisin, spiramisin",
		"aminoglycoside":     "amikasin, gentamisin, streptomisin, tobramisin, framisetin, neomisin, kanamisin",
		"tetracycline":       "tetrasiklin, doksisiklin, oksitetrasiklin, minosiklin",
		"NSAID":              "salisilat, asam asetilsalisilat, ketorolak, natrium diklofenak, metamizol, selekoksib, meloksikam, piroksikam",
		"acetaminophen":      "parasetamol, asetaminofen",
		"opioid":             "opiat, morfin, kodein, hidromorfon, oksikodon, fentanil, petidin, metadon",
		"anticonvulsant":     "antikonvulsan, barbiturat, karbamazepin, okskarbazepin, fenitoin, fenobarbital, lamotrigin",
		"local anesthetic":   "lidokain, bupivakain, ropivakain",
		"iodinated contrast": "ioheksol, iopromid, iodiksanol",
	} {
		for spelling := range strings.SplitSeq(spellings, ", ") {
			match, _ := drug.MatchAllergy(className, spelling)
			require.Contains(t, []api.AllergyMatch{api.AllergyMatchIngredient, api.AllergyMatchSameClass}, match, spelling)
		}
	}
}
