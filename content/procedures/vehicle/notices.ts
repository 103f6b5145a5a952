import type { Notice } from '@parvis/contract/procedures/schema';

export const noCounterNotice: Notice = {
  text: 'Les guichets de la préfecture ne traitent plus les cartes grises. Un point numérique ou une maison France Services peut vous aider à faire la démarche en ligne.',
};

export const coOwnerAddressNotice: Notice = {
  text: 'Si le véhicule a plusieurs titulaires, fournissez le justificatif de domicile de celui dont l’adresse figurera sur la carte grise.',
};

export const foreignInspectionNotice: Notice = {
  text: 'Le contrôle technique doit avoir été passé en France ou dans l’Union européenne. Pour un véhicule européen, un contrôle étranger vaut s’il vient du pays où il était immatriculé.',
};
