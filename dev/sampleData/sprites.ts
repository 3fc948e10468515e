import { drawSymmetricGrid } from './drawing';

export const drawFox = () =>
  drawSymmetricGrid(
    { '#': 'G8', o: 'A10', c: 'G1', l: 'A6', w: 'H2', k: 'H7', p: 'F14' },
    `
    ...............
    ..##...........
    ..#o#..........
    .#ooo#.........
    .#ocoo#........
    .#occoo#.......
    .#opccoo#......
    .#oppccoo#.....
    .#oppccooo#####
    .#opccooooooool
    .#occoooooooool
    .#oooooooooooll
    .#oooooooooooll
    #ooooooooooooll
    #oooooookwoooll
    #oooooookkooool
    #wwoooookkooool
    #wwwwoooooooool
    .#wwwwwwooooooo
    .#wwppwwwwooooo
    ..#wppwwwwwoooo
    ...##wwwwwwwooo
    .....##wwwwwwkk
    .......##wwwwkk
    .........##wwwk
    ...........#www
    ............###
    ...............
    ...............`,
  );

export const drawToadstool = () =>
  drawSymmetricGrid(
    { '#': 'F11', r: 'F2', d: 'F8', w: 'H2', c: 'H13', s: 'G4', k: 'H7', p: 'F14' },
    `
    .........####
    ......###rrrr
    ....##rrrrrww
    ...#rrrrrrwww
    ..#rwwrrrrwww
    .#rwwwwrrrrww
    .#rwwwwrrrrrr
    #rrrwwrrrrrrr
    #rrrrrrrwwrrr
    #wwrrrrrwwrrr
    #wwrrrrrrrrrr
    #dddddddddddd
    .##dddddddddd
    ...##########
    .......#sssss
    .......#scccc
    ......#sccccc
    ......#scckcc
    ......#scckcc
    ......#spcccc
    ......#scccck
    ......#sccccc
    ......#sscccc
    .......#sssss
    ........#####`,
  );

export const drawStrawberry = () =>
  drawSymmetricGrid(
    { '#': 'F8', r: 'F2', y: 'A3', g: 'B8', l: 'B5' },
    `
    ........g
    ....gg..g
    ..ggllggl
    ...#gllll
    ..#rrglgl
    .#rrrrgrg
    #rryrrrrr
    #rrrrryrr
    #rrrrrrrr
    #ryrrrrry
    .#rrryrrr
    .#rrrrrrr
    ..#ryrrry
    ...#rrrrr
    ....#ryrr
    .....#rrr
    ......###`,
  );

export const drawCactus = () =>
  drawSymmetricGrid(
    { '#': 'B9', g: 'B8', l: 'B3', p: 'E4', y: 'A8', t: 'G19', d: 'G7' },
    `
    ........p.p
    .........py
    ........###
    .......#ggl
    ..##...#glg
    .#gl#..#ggg
    .#gg#..#lgg
    .#lg#..#ggl
    .#ggg###ggg
    ..#gglggglg
    ...#####ggg
    .......#lgg
    .......#ggl
    ....ddddddd
    ....dtttttt
    ....ddddddd
    .....dttttt
    .....dtytty
    ......dtttt
    ......ddddd`,
  );
