// What the stand-in camera sees. The person and the documents are invented.

const PORTRAIT = `
  <path d="M62 210C48 84 104 52 150 52s102 32 88 158c-3 40 10 70 4 118H58c-6-48 7-78 4-118z" fill="#2F211C"/>
  <path d="M124 250h52v70h-52z" fill="#D39C7C"/>
  <path d="M-4 400c2-66 52-84 124-98 10 26 50 26 60 0 72 14 122 32 124 98z" fill="#2D6A5A"/>
  <path d="M84 178c0-58 28-88 66-88s66 30 66 88c0 58-34 96-66 96s-66-38-66-96z" fill="#E9B896"/>
  <path d="M78 186c-6-74 28-110 72-110s80 36 72 110c-10-30-24-58-52-72-22 26-70 34-92 72z" fill="#2F211C"/>
  <g fill="none" stroke-linecap="round">
    <path d="M106 165q15-9 30-2M164 163q15-7 30 2" stroke="#3B2A23" stroke-width="4"/>
    <path d="M142 214q8 7 16 0" stroke="#C48A6A" stroke-width="3"/>
  </g>
  <path d="M108 184q14-13 28 0-14 9-28 0zM164 184q14-13 28 0-14 9-28 0z" fill="#FFF"/>
  <g fill="#3B2A23"><circle cx="122" cy="183" r="5.5"/><circle cx="178" cy="183" r="5.5"/></g>
  <g fill="#E08F7E" opacity=".3"><circle cx="110" cy="212" r="13"/><circle cx="190" cy="212" r="13"/></g>
  <path d="M129 235q12-4 21-1 9-3 21 1-21 20-42 0z" fill="#B9605A"/>`;

const drawField = (x, y, label, value) => `
  <text x="${x}" y="${y}" font-size="12" fill="#4F6B7A">${label}</text>
  <text x="${x}" y="${y + 24}" font-size="21" font-weight="bold" fill="#17242C">${value}</text>`;

const drawMachineZone = (y, lines) =>
  lines
    .map(
      (line, index) =>
        `<text x="66" y="${y + index * 32}" textLength="668" font-family="monospace" font-size="24"
          fill="#17242C">${line.replaceAll('<', '&lt;')}</text>`,
    )
    .join('');

const drawHolder = (title, numberLabel, number) => `
  <path d="M66 58h54v11H66z" fill="#00B5E2"/><path d="M66 69h54v11H66z" fill="#EF3340"/>
  <path d="M66 80h54v11H66z" fill="#509E2F"/>
  <text x="138" y="73" font-size="20" font-weight="bold" fill="#1D4F66">AZƏRBAYCAN RESPUBLİKASI</text>
  <text x="138" y="93" font-size="14" fill="#4F6B7A">${title}</text>
  <svg x="66" y="126" width="204" height="272" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="#F4F7F8"/>${PORTRAIT}
  </svg>
  ${drawField(300, 146, 'SOYADI / SURNAME', 'MƏMMƏDOVA')}
  ${drawField(300, 214, 'ADI / GIVEN NAME', 'AYSEL')}
  ${drawField(300, 282, 'DOĞULDUĞU TARİX / DATE OF BIRTH', '14.03.1994')}
  ${drawField(300, 350, numberLabel, number)}
  ${drawField(540, 350, 'FİN / PERSONAL NO', '5KX8M2T')}`;

function drawDocument(height, paperColor, content) {
  const rings = Array.from(
    { length: 12 },
    (_, index) => `<ellipse rx="120" ry="46" transform="rotate(${index * 15})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="${height * 2}"
      viewBox="0 0 800 ${height}" font-family="Arial, sans-serif">
    <linearGradient id="paper" x2="1" y2="1">
      <stop stop-color="${paperColor}"/><stop offset="1" stop-color="#EEF3E6"/>
    </linearGradient>
    <rect width="800" height="${height}" fill="#6B5646"/>
    <rect x="40" y="34" width="728" height="${height - 56}" rx="28" opacity=".3"/>
    <rect x="36" y="28" width="728" height="${height - 56}" rx="28" fill="url(#paper)"/>
    <g transform="translate(620 210)" fill="none" stroke="#7FB2C4" opacity=".35">${rings.join('')}</g>
    ${content}
  </svg>`;
}

const SCENES = {
  id_front: drawDocument(
    504,
    '#CFE6F2',
    `${drawHolder('ŞƏXSİYYƏT VƏSİQƏSİ / IDENTITY CARD', 'VƏSİQƏNİN NÖMRƏSİ / CARD NO', 'AA1234567')}
    <path d="M306 440c20-46 30-30 24-4 16-26 24 10 44-8s20 12 62-4" fill="none" stroke="#24407A" stroke-width="2.5"/>`,
  ),
  id_back: drawDocument(
    504,
    '#CFE6F2',
    `<rect x="76" y="120" width="112" height="88" rx="14" fill="#D9B95C"/>
    <path d="M76 150h112M76 178h112M116 120v88M148 120v88" stroke="#A8862F" stroke-width="2"/>
    ${drawField(240, 90, 'DOĞULDUĞU YER / PLACE OF BIRTH', 'BAKI')}
    ${drawField(240, 160, 'VERİLMƏ TARİXİ / DATE OF ISSUE', '02.06.2022')}
    ${drawField(240, 230, 'ETİBARLILIQ MÜDDƏTİ / DATE OF EXPIRY', '02.06.2032')}
    ${drawMachineZone(370, [
      'IAAZEAA123456705KX8M2T<<<<<<<<',
      '9403140F3206020AZE<<<<<<<<<<<0',
      'MAMMADOVA<<AYSEL<<<<<<<<<<<<<<',
    ])}`,
  ),
  passport: drawDocument(
    564,
    '#E3EBD3',
    `${drawHolder('PASPORT / PASSPORT', 'PASPORTUN NÖMRƏSİ / PASSPORT NO', 'C01234567')}
    ${drawMachineZone(466, [
      'PCAZEMAMMADOVA<<AYSEL<<<<<<<<<<<<<<<<<<<<<<<',
      'C012345670AZE9403140F32060205KX8M2T<<<<<<<00',
    ])}`,
  ),
  selfie: `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 300 400">
    <linearGradient id="wall" x2="1" y2="1">
      <stop stop-color="#DDE3E2"/><stop offset="1" stop-color="#A9B6B8"/>
    </linearGradient>
    <rect width="300" height="400" fill="url(#wall)"/>${PORTRAIT}
  </svg>`,
};

export const getSceneUri = (photoKind) =>
  `data:image/svg+xml;base64,${btoa(String.fromCharCode(...new TextEncoder().encode(SCENES[photoKind])))}`;
