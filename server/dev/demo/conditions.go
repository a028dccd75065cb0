package demo

import "selasar.id/server/api"

// condition is the content of a visit's signed note.
type condition struct {
	icd10, diagnosis                                   string
	complaint, subjective, objective, assessment, plan string
	otherDiagnoses                                     []api.Diagnosis
	procedures                                         []api.Procedure
}

var (
	pneumonia = condition{
		icd10: "J18.9", diagnosis: "Pneumonia", complaint: "Fever and productive cough for four days",
		subjective: "Cough and fever continue. Slept poorly.", objective: "Still febrile, crackles at the right base. No leg swelling.",
		assessment: "Community-acquired pneumonia.", plan: "Continue levofloxacin. Repeat blood count.",
		otherDiagnoses: []api.Diagnosis{{Icd10: "E11.9", Text: "Type 2 diabetes"}, {Icd10: "I10", Text: "Hypertension"}},
		procedures:     []api.Procedure{{Icd9Cm: "87.44", Text: "Chest X-ray"}},
	}
	heartFailure = condition{
		icd10: "I50.0", diagnosis: "Heart failure", complaint: "Breathless lying flat, swollen ankles",
		subjective: "Sleeps on three pillows. Ran out of furosemide last week.", objective: "Basal crackles on both sides, pitting oedema to the knees.",
		assessment: "Decompensated heart failure.", plan: "Intravenous furosemide, daily weight, fluids limited to 1.5 L.",
		procedures: []api.Procedure{{Icd9Cm: "89.52", Text: "Electrocardiogram"}},
	}
	dengue = condition{
		icd10: "A91", diagnosis: "Dengue haemorrhagic fever", complaint: "High fever and aching for four days",
		subjective: "Headache behind the eyes, nausea. Gums bled this morning.", objective: "Petechiae on both forearms. Liver edge tender.",
		assessment: "Dengue, entering the critical phase.", plan: "Ringer's lactate. Blood count every 12 hours. No NSAIDs.",
	}
	diabetes = condition{
		icd10: "E11.9", diagnosis: "Type 2 diabetes", complaint: "Routine diabetes review",
		subjective: "Takes metformin daily and walks most mornings. No hypoglycaemia.", objective: "Feet intact, pulses present, sensation normal.",
		assessment: "Type 2 diabetes, control improving.", plan: "Continue metformin. HbA1c in three months.",
		otherDiagnoses: []api.Diagnosis{{Icd10: "I10", Text: "Hypertension"}},
	}
	appendicitis = condition{
		icd10: "K35.8", diagnosis: "Acute appendicitis", complaint: "Right lower abdominal pain since last night",
		subjective: "Pain much less after the operation. Passing wind.", objective: "Wound clean and dry. Abdomen soft.",
		assessment: "Recovering after appendectomy.", plan: "Soft diet, mobilise. Wound check in one week.",
		procedures: []api.Procedure{{Icd9Cm: "47.09", Text: "Appendectomy"}},
	}
	typhoid = condition{
		icd10: "A01.0", diagnosis: "Typhoid fever", complaint: "Fever rising each evening for a week",
		subjective: "Poor appetite, constipated.", objective: "Coated tongue, mild epigastric tenderness.",
		assessment: "Typhoid fever without complications.", plan: "Ceftriaxone, soft diet, bed rest.",
	}
	gastroenteritis = condition{
		icd10: "A09.9", diagnosis: "Gastroenteritis", complaint: "Watery diarrhoea and vomiting for two days",
		subjective: "Six loose stools today, no blood.", objective: "Dry mouth. Abdomen soft, bowel sounds active.",
		assessment: "Gastroenteritis with mild dehydration.", plan: "Oral rehydration. Return if unable to drink.",
	}
	hypertension = condition{
		icd10: "I10", diagnosis: "Hypertension", complaint: "Blood pressure review",
		subjective: "Occasional morning headache. No chest pain.", objective: "Heart sounds normal. No oedema.",
		assessment: "Hypertension, near target.", plan: "Continue amlodipine. Less salt. Review in one month.",
	}
	commonCold = condition{
		icd10: "J06.9", diagnosis: "Upper respiratory infection", complaint: "Sore throat and runny nose for three days",
		subjective: "Dry cough, no breathlessness.", objective: "Red pharynx without exudate. Chest clear.",
		assessment: "Viral upper respiratory infection.", plan: "Rest, fluids and paracetamol.",
	}
	dyspepsia = condition{
		icd10: "K30", diagnosis: "Dyspepsia", complaint: "Burning upper abdominal pain after meals",
		subjective: "Worse with coffee. No weight loss or black stools.", objective: "Mild epigastric tenderness.",
		assessment: "Dyspepsia without alarm signs.", plan: "Omeprazole for two weeks. Regular meals.",
	}
	forearmWound = condition{
		icd10: "S51.9", diagnosis: "Open wound of forearm", complaint: "Cut the left forearm on broken glass",
		subjective: "Happened an hour ago in the kitchen.", objective: "Clean 4 cm laceration. Tendons and sensation intact.",
		assessment: "Simple laceration.", plan: "Five sutures and a tetanus booster. Remove sutures in ten days.",
		procedures: []api.Procedure{{Icd9Cm: "86.59", Text: "Wound suture"}},
	}
)
