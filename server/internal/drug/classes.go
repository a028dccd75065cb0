package drug

// drugClass is one row of the allergy class table.
//
// The table was compiled by a language model and awaits a pharmacist's review. It is incomplete and has no brand
// names. Each list is comma-separated; a spelling is left out if Canonicalize maps it to one that is listed.
type drugClass struct {
	id string
	// terms are the class's names and its ingredients.
	terms string
	// relatedClassIDs are the classes with possible cross-reactivity. The relation is symmetric.
	relatedClassIDs []string
}

const betaLactamTerms = "beta-lactam, "

var classes = []drugClass{
	{
		id: "penicillin",
		terms: betaLactamTerms + `penicillin, amoxicillin, co-amoxiclav, ampicillin, benzylpenicillin,
			phenoxymethylpenicillin, cloxacillin, piperacillin`,
		relatedClassIDs: []string{"cephalosporin", "carbapenem"},
	},
	{
		id: "cephalosporin",
		terms: betaLactamTerms + `cephalosporin, cefadroxil, cefalexin, cefazolin, cefuroxime, cefixime, cefoperazone,
			cefotaxime, ceftazidime, ceftriaxone, cefepime, cefpirome`,
		relatedClassIDs: []string{"carbapenem"},
	},
	{id: "carbapenem", terms: betaLactamTerms + "carbapenem, meropenem, imipenem, ertapenem"},
	{id: "ceftazidime", terms: "ceftazidime", relatedClassIDs: []string{"aztreonam"}},
	{id: "aztreonam", terms: "aztreonam"},
	{
		id:              "sulfonamide",
		terms:           "sulfonamide, sulfonamida, sulfa, co-trimoxazole, sulfamethoxazole, sulfadiazine, sulfasalazine",
		relatedClassIDs: []string{"dapsone"},
	},
	{id: "dapsone", terms: "dapsone"},
	{id: "trimethoprim", terms: "trimethoprim, co-trimoxazole"},
	{
		id: "quinolone",
		terms: `quinolone, fluoroquinolone, ciprofloxacin, levofloxacin, moxifloxacin, ofloxacin, pipemidic,
			pipemidat`,
	},
	{id: "macrolide", terms: "macrolide, makrolida, azithromycin, erythromycin, clarithromycin, spiramycin"},
	{
		id: "aminoglycoside",
		terms: `aminoglycoside, aminoglikosida, amikacin, gentamicin, streptomycin, tobramycin, framycetin, neomycin,
			kanamycin`,
	},
	{id: "tetracycline", terms: "tetracycline, doxycycline, oxytetracycline, minocycline"},
	{
		id: "nsaid",
		terms: `NSAID, NSAIDs, OAINS, AINS, antiinflamasi nonsteroid, salicylate, aspirin, asetosal, acetylsalicylic,
			asetilsalisilat, dipyrone, antalgin, metampiron, metamizole, mefenamic, mefenamat, ibuprofen, ketoprofen,
			ketorolac, diclofenac, celecoxib, meloxicam, piroxicam`,
		relatedClassIDs: []string{"paracetamol"},
	},
	{id: "paracetamol", terms: "paracetamol, acetaminophen, PCT"},
	{
		id: "opioid",
		terms: `opioid, opiate, narkotik, morphine, codeine, hydromorphone, oxycodone, fentanyl, sufentanil, remifentanil,
			pethidine, meperidine, tramadol, methadone`,
	},
	{
		id: "aromaticAnticonvulsant",
		terms: `anticonvulsant, antiepileptic, antiepilepsi, antikejang, barbiturate, carbamazepine, oxcarbazepine,
			phenytoin, phenobarbital, lamotrigine`,
	},
	{
		id:              "aceInhibitor",
		terms:           "ACE inhibitor, ACEI, penghambat ACE, captopril, lisinopril, ramipril, imidapril, perindopril, enalapril",
		relatedClassIDs: []string{"sacubitril"},
	},
	{id: "sacubitril", terms: "sacubitril"},
	{
		id: "amideLocalAnesthetic",
		terms: `local anaesthetic, anestesi lokal, anestetik lokal, bius lokal, lignocaine, lidocaine, bupivacaine,
			ropivacaine`,
	},
	{
		id: "iodinatedContrast",
		terms: `iodinated contrast, contrast media, media kontras, zat kontras, iohexol, iopamidol, iopromide, iodixanol,
			amidotrizoat, diatrizoic`,
	},
}

// nonIngredientWords name salts, dosage forms and units, or describe an allergy. They never match by name.
const nonIngredientWords = `acid asam sodium natrium potassium kalium sulfate chloride klorida hydrochloride hidroklorida
	hcl phosphate maleate besylate citrate acetate succinate trihydrate monohydrate tablet tab capsule kapsul caplet
	syrup sirup suspension suspensi solution larutan injection injeksi infusion infus cream krim ointment salep gel
	drops tetes eye mata oral topical forte plus dry kering mcg gram unit drug drugs obat medicine class group
	golongan allergy alergi and dan atau with dengan anak`
